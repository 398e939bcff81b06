import { PROVIDER_CATALOG } from '../../app-search/catalog';
import {
  findKeywordError,
  providerNameSchema,
  urlTemplateSchema,
} from '../../app-search/provider-form';
import type { EntryRules } from '../../backup/validation';
import { MAX_KEYWORDS_LENGTH } from '../../custom-shortcuts/details-schema';
import { parseLink, parseWebAddress } from '../../custom-shortcuts/url-parsing';
import { PROVIDERS } from '../../integrations/catalog';
import { isForumValid } from '../../integrations/imports/forums';
import { isPlaceValid } from '../../integrations/imports/places';

const ITEM_RULES = { forums: isForumValid, places: isPlaceValid };

export const ENTRY_RULES: EntryRules = {
  // Whether an app handles the target is not checked: a new phone may get it later.
  isTargetValid(target) {
    switch (target.type) {
      case 'app':
        return target.packageName !== '';
      case 'deeplink':
        return parseLink(target.url) === target.url;
      case 'url':
        return parseWebAddress(target.url) === target.url;
      case 'intent':
        // Another app's picker may return an intent with any one field.
        return Object.values(target.intent).some(Boolean);
      case 'task':
        return target.taskName !== '';
    }
  },

  areKeywordsValid: keywords =>
    keywords.join(',').length <= MAX_KEYWORDS_LENGTH,

  isProviderValid: ({ id, name, urlTemplate }) =>
    !PROVIDER_CATALOG.some(entry => entry.id === id) &&
    providerNameSchema.safeParse(name).success &&
    urlTemplateSchema.safeParse(urlTemplate).data === urlTemplate,

  isProviderOverrideValid: ({ keywords = [] }) =>
    findKeywordError(keywords, []) === undefined,

  isImportValid({ id, items }) {
    const importType = PROVIDERS.find(entry => entry.id === id)?.importType;
    return importType !== undefined && items.every(ITEM_RULES[importType]);
  },
};
