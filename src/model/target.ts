import * as z from 'zod';
import { intentSchema } from './intent';

/** An exported activity. Without `className`, the app's launcher activity. */
export const appTargetSchema = z.object({
  type: z.literal('app'),
  packageName: z.string(),
  className: z.string().optional(),
  /** The serial number of a work profile; absent for the user's own profile. */
  userSerial: z.number().optional(),
});
export type AppTarget = z.infer<typeof appTargetSchema>;

/** The targets that a user can build in the editor, store and back up. */
export const customTargetSchema = z.discriminatedUnion('type', [
  appTargetSchema,
  /** A link that only `packageName`, or else any app, may open. */
  z.object({
    type: z.literal('deeplink'),
    url: z.string(),
    packageName: z.string().optional(),
  }),
  /** A web address that opens in `packageName` if possible, else the browser. */
  z.object({
    type: z.literal('url'),
    url: z.string(),
    packageName: z.string().optional(),
  }),
  z.object({ type: z.literal('intent'), intent: intentSchema }),
  z.object({ type: z.literal('task'), taskName: z.string() }),
]);
export type CustomTarget = z.infer<typeof customTargetSchema>;

/** What a shortcut or one of its actions opens. */
export type Target =
  | CustomTarget
  | { type: 'call'; phoneNumber: string }
  | { type: 'sms'; phoneNumber: string }
  | { type: 'email'; address: string }
  | { type: 'file'; uri: string; mimeType: string }
  /** The live notification of a conversation, which a reboot discards. */
  | { type: 'conversation'; conversationKey: string }
  | { type: 'partner_shortcut'; packageName: string; shortcutId: string }
  /** Alternatives in order of preference; the first that opens is used. */
  | { type: 'fallback'; targets: Target[] };
