import * as z from 'zod';

/** Marks where the query goes in a URL template. */
export const QUERY_PLACEHOLDER = '{q}';

/** A provider that the user added. */
const customProviderSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  urlTemplate: z.string().includes(QUERY_PLACEHOLDER),
});
export type CustomProvider = z.infer<typeof customProviderSchema>;

/** The user's changes to one provider. An absent field follows the catalog. */
const providerOverrideSchema = z.object({
  id: z.string().min(1),
  isEnabled: z.boolean().optional(),
  keywords: z.array(z.string()).optional(),
});
export type ProviderOverride = z.infer<typeof providerOverrideSchema>;

/** Holds only the user's choices, so that changes to the catalog reach every user. */
export const providerPreferencesSchema = z.object({
  customProviders: z.array(customProviderSchema),
  overrides: z.array(providerOverrideSchema),
  /** Providers that are not listed follow, in catalog order. */
  orderedIds: z.array(z.string()),
  /** Null follows the catalog's web search. */
  defaultProviderId: z.string().nullable(),
});
export type ProviderPreferences = z.infer<typeof providerPreferencesSchema>;

export const DEFAULT_PROVIDER_PREFERENCES: ProviderPreferences = {
  customProviders: [],
  overrides: [],
  orderedIds: [],
  defaultProviderId: null,
};
