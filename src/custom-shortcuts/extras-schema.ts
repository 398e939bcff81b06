import * as z from 'zod';
import { t } from '../i18n';
import { createTextSchema } from './details-schema';
import { MAX_URL_LENGTH } from './url-parsing';

const MAX_KEY_LENGTH = 200;
const INTEGER_PATTERN = /^[+-]?\d+$/;
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;

const key = createTextSchema(MAX_KEY_LENGTH)
  .trim()
  .min(1, t('shortcuts.errors.extraKey'));
const text = createTextSchema(MAX_URL_LENGTH);

/** `Number` alone would accept blank text and hexadecimal. */
function createNumberSchema(
  pattern: RegExp,
  rangeSchema: z.ZodType<number>,
  message: string,
): z.ZodType<number, string> {
  return text
    .trim()
    .regex(pattern, message)
    .transform(digits => Number(digits.replace(',', '.')))
    .refine(value => rangeSchema.safeParse(value).success, message);
}

const extraSchema = z.discriminatedUnion('type', [
  z.object({ key, type: z.literal('string'), value: text }),
  z.object({
    key,
    type: z.literal('boolean'),
    value: z.string().transform(value => value === 'true'),
  }),
  z.object({
    key,
    type: z.literal('int'),
    value: createNumberSchema(
      INTEGER_PATTERN,
      z.int32(),
      t('shortcuts.errors.int'),
    ),
  }),
  z.object({
    key,
    type: z.literal('long'),
    value: createNumberSchema(
      INTEGER_PATTERN,
      z.int(),
      t('shortcuts.errors.long'),
    ),
  }),
  z.object({
    key,
    type: z.literal('float'),
    value: createNumberSchema(
      DECIMAL_PATTERN,
      z.number().refine(value => Number.isFinite(Math.fround(value))),
      t('shortcuts.errors.float'),
    ),
  }),
]);

/** Turns the editor's rows into typed intent extras with distinct keys. */
export const extrasSchema = z
  .array(extraSchema)
  .superRefine((extras, context) => {
    const keys = extras.map(extra => extra.key);
    keys.forEach((extraKey, index) => {
      if (keys.indexOf(extraKey) < index) {
        const message = t('shortcuts.errors.duplicateKey');
        context.addIssue({ code: 'custom', path: [index, 'key'], message });
      }
    });
  });
