import * as z from 'zod';
import { t } from '../../i18n';

/** Reads 3 or 6 hex digits, with or without `#`, as `#RRGGBB`. */
export const hexColorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#?([0-9A-F]{3}){1,2}$/, t('appearance.hexError'))
  .transform(text => {
    const digits = text.replace('#', '');
    return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
  });
