import * as z from 'zod';
import { t } from '../i18n';
import { isTargetSafe } from '../launch/target-safety';
import { QUERY_PLACEHOLDER } from '../model/search-provider';
import type { SearchProvider } from './provider';
import { findProviderByKeyword } from './query-scope';
import { isWebTemplate } from './url-template';

const MAX_NAME_LENGTH = 40;
const MAX_TEMPLATE_LENGTH = 2000;
const MAX_KEYWORD_LENGTH = 20;

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
/** A placeholder in the authority would let the query choose the site. */
const WEB_AUTHORITY_PATTERN = /^https?:\/\/[^/?#{}\\]+[/?#]/;

/** Android matches schemes in lower case only. Browsers write the placeholder as `%s`. */
function normalizeTemplate(text: string): string {
  return text
    .trim()
    .replace(SCHEME_PATTERN, scheme => scheme.toLowerCase())
    .replace(/%s|\{Q\}|%7Bq%7D/g, QUERY_PLACEHOLDER);
}

function findTemplateError(template: string): string | undefined {
  if (template.length > MAX_TEMPLATE_LENGTH) {
    return t('appSearch.errors.templateTooLong', { max: MAX_TEMPLATE_LENGTH });
  }
  if (!SCHEME_PATTERN.test(template)) {
    return t('appSearch.errors.schemeMissing');
  }
  if (!isTargetSafe({ type: 'deeplink', url: template })) {
    return t('common.launchFailure.refused');
  }
  if (!template.includes(QUERY_PLACEHOLDER)) {
    return t('appSearch.errors.placeholderMissing');
  }
  if (/\s/.test(template)) {
    return t('appSearch.errors.templateHasSpace');
  }
  if (isWebTemplate(template) && !WEB_AUTHORITY_PATTERN.test(template)) {
    return t('appSearch.errors.hostInvalid');
  }
  return undefined;
}

export function findKeywordError(
  keywords: readonly string[],
  otherProviders: readonly SearchProvider[],
): string | undefined {
  for (const keyword of keywords) {
    if (/\s/.test(keyword) || keyword.length > MAX_KEYWORD_LENGTH) {
      return t('appSearch.errors.keywordInvalid', { max: MAX_KEYWORD_LENGTH });
    }
    const owner = findProviderByKeyword(otherProviders, keyword);
    if (owner) {
      return t('appSearch.errors.keywordTaken', { keyword, name: owner.name });
    }
  }
  return undefined;
}

/** Turns a function that returns an error message into a zod refinement. */
export function toRefinement<Value>(
  findError: (value: Value) => string | undefined,
): (value: Value, context: z.RefinementCtx) => void {
  return (value, context) => {
    const message = findError(value);
    if (message !== undefined) {
      context.addIssue({ code: 'custom', message });
    }
  };
}

export const providerNameSchema = z
  .string()
  .trim()
  .min(1, t('appSearch.errors.nameMissing'))
  .max(
    MAX_NAME_LENGTH,
    t('appSearch.errors.nameTooLong', { max: MAX_NAME_LENGTH }),
  );

export const urlTemplateSchema = z
  .string()
  .overwrite(normalizeTemplate)
  .superRefine(toRefinement(findTemplateError));
