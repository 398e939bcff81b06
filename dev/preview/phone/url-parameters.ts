import * as z from 'zod';
import {
  createPermissions,
  PERMISSION_STATUSES,
  type FakePhoneChanges,
} from '../../../test/fakes';
import { createSampleFiles } from '../sample/files';
import { ENTRY_POINTS } from './entry-requests';

const parametersSchema = z.object({
  entry: z.enum(Object.keys(ENTRY_POINTS)).optional(),
  fileCount: z.coerce.number().int().min(0).max(500_000).optional(),
  permissions: z.enum(PERMISSION_STATUSES).optional(),
  beta: z.string().optional(),
});

/** Turns the phone page's URL parameters into state. */
export function parseUrlParameters(search: URLSearchParams): FakePhoneChanges {
  const { entry, fileCount, permissions, beta } = parametersSchema.parse(
    Object.fromEntries(search),
  );
  return {
    ...(entry && { entryRequest: ENTRY_POINTS[entry].request }),
    ...(fileCount !== undefined && { files: createSampleFiles(fileCount) }),
    ...(permissions && { permissions: createPermissions(permissions) }),
    ...(beta !== undefined && { deviceInfo: { isBeta: true } }),
  };
}
