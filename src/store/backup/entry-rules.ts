import { PROVIDER_CATALOG } from '../../app-search/catalog';
import {
  providerNameSchema,
  urlTemplateSchema,
} from '../../app-search/provider-form';
import type { EntryRules } from '../../backup/validation';
import { PROVIDERS } from '../../integrations/catalog';

export const ENTRY_RULES: EntryRules = {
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
