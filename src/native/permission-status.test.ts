import { getPermissionStatus } from './permission-status';

const NEVER_REQUESTED = {
  isGranted: false,
  isSpecialAccess: false,
  isRestrictable: false,
  shouldShowRationale: false,
  requestCount: 0,
};
const SIDELOADED = { isSpecialAccess: true, isRestrictable: true };

test.each([
  ['a granted permission', 'granted', { isGranted: true, requestCount: 2 }],
  ['a permission never requested', 'denied', {}],
  ['a dialog dismissed without an answer', 'denied', { requestCount: 1 }],
  [
    'a dialog that can show again',
    'denied',
    { requestCount: 2, shouldShowRationale: true },
  ],
  ['a permission refused twice', 'blocked', { requestCount: 2 }],
  [
    'a special access left off',
    'denied',
    { isSpecialAccess: true, requestCount: 3 },
  ],
  ['a sideloaded install before an attempt', 'denied', SIDELOADED],
  [
    'a sideloaded install after an attempt',
    'restricted',
    { ...SIDELOADED, requestCount: 1 },
  ],
])('%s is %s', (_name, expectedStatus, state) => {
  expect(getPermissionStatus({ ...NEVER_REQUESTED, ...state })).toBe(
    expectedStatus,
  );
});
