import * as z from 'zod';

const intentExtraSchema = z.discriminatedUnion('type', [
  z.object({ key: z.string(), type: z.literal('string'), value: z.string() }),
  z.object({ key: z.string(), type: z.literal('boolean'), value: z.boolean() }),
  z.object({ key: z.string(), type: z.literal('int'), value: z.int32() }),
  z.object({ key: z.string(), type: z.literal('long'), value: z.int() }),
  z.object({ key: z.string(), type: z.literal('float'), value: z.number() }),
]);
export type IntentExtra = z.infer<typeof intentExtraSchema>;

/**
 * The only fields from which Keyhop builds an Android intent. Flags, selectors
 * and clip data are absent on purpose: they can carry URI grants.
 */
export const intentSchema = z.object({
  action: z.string().optional(),
  data: z.string().optional(),
  mimeType: z.string().optional(),
  packageName: z.string().optional(),
  className: z.string().optional(),
  categories: z.array(z.string()).optional(),
  extras: z.array(intentExtraSchema).optional(),
});
export type Intent = z.infer<typeof intentSchema>;

export const APPLICATION_ID = 'app.keyhop';
export const ACTION_VIEW = 'android.intent.action.VIEW';
