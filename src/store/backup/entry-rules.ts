import { PROVIDER_CATALOG } from '../../app-search/catalog';
import {
  providerNameSchema,
  urlTemplateSchema,
} from '../../app-search/provider-form';
import type { EntryRules } from '../../backup/validation';
import { parseLink, parseWebAddress } from '../../custom-shortcuts/url-parsing';
import { PROVIDERS } from '../../integrations/catalog';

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
      case 'intent': {
        const { action, data, packageName } = target.intent;
        return [action, data, packageName].some(Boolean);
      }
      case 'task':
        return target.taskName !== '';
    }
  },

  isProviderValid: ({ id, name, urlTemplate }) =>
    !PROVIDER_CATALOG.some(entry => entry.id === id) &&
    providerNameSchema.safeParse(name).success &&
    urlTemplateSchema.safeParse(urlTemplate).data === urlTemplate,

  isImportValid({ id, items }) {
    const provider = PROVIDERS.find(entry => entry.id === id);
    return (
      provider?.importType !== undefined &&
      items.every(
        ({ kind, webUrl }) =>
          provider.itemKinds.includes(kind) && webUrl?.startsWith('https://'),
      )
    );
  },
};
