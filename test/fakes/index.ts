export {
  createApp,
  createContactRows,
  createConversation,
  createFile,
} from './builders';
export { TASKER_PACKAGE_NAME } from './launcher';
export { createFakePhone, type FakePhone } from './phone';
export {
  createPermissions,
  PERMISSION_STATUSES,
  type FakePhoneChanges,
  type FakePhoneState,
} from './state';
