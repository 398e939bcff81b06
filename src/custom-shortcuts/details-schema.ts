import * as z from 'zod';
import { t } from '../i18n';
import { customIconSchema } from '../model/icon';
import {
  isTitleValid,
  MAX_TITLE_LENGTH,
  normalizeTitle,
} from '../model/shortcut-title';
import type { DetailValues } from './form-values';

export const MAX_KEYWORDS_LENGTH = 1000;

export function createTextSchema(maxLength: number): z.ZodString {
  const error = t('shortcuts.errors.tooLong', { max: maxLength });
  return z.string().max(maxLength, { error, abort: true });
}

/** `originalTitle` passes at any length, because its source chose it. */
export function createDetailsSchema(
  originalTitle = '',
): z.ZodType<DetailValues, DetailValues> {
  return z.object({
    title: z
      .string()
      .overwrite(normalizeTitle)
      .min(1, { error: t('shortcuts.errors.nameMissing'), abort: true })
      .refine(
        title => title === normalizeTitle(originalTitle) || isTitleValid(title),
        t('shortcuts.errors.nameTooLong', { max: MAX_TITLE_LENGTH }),
      ),
    keywords: createTextSchema(MAX_KEYWORDS_LENGTH),
    icon: customIconSchema.nullable(),
  });
}
