import type { Icon } from '../model/icon';
import type {
  CustomProvider,
  ProviderPreferences,
} from '../model/search-provider';
import type { AppActivity, InstalledApp } from '../services/apps';
import { PROVIDER_CATALOG, WEB_SEARCH_ID } from './catalog';
import type { ProviderDefinition, SearchProvider } from './provider';
import { isWebTemplate } from './url-template';

type AppsByPackage = ReadonlyMap<string | undefined, InstalledApp>;

const CATALOG_PACKAGE_NAMES = new Set(
  PROVIDER_CATALOG.map(({ packageName }) => packageName),
);

function defineCustomProvider(provider: CustomProvider): ProviderDefinition {
  const category = isWebTemplate(provider.urlTemplate) ? 'web' : undefined;
  return { ...provider, keywords: [], category };
}

/** One provider for each app outside the catalog that has a search activity. */
function defineActivityProviders(
  activities: readonly AppActivity[],
  appsByPackage: AppsByPackage,
): ProviderDefinition[] {
  const definitions = new Map<string, ProviderDefinition>();
  for (const { packageName, className } of activities) {
    const app = appsByPackage.get(packageName);
    if (
      app &&
      !CATALOG_PACKAGE_NAMES.has(packageName) &&
      !definitions.has(packageName)
    ) {
      definitions.set(packageName, {
        id: `activity-${packageName}`,
        name: app.label,
        keywords: [],
        packageName,
        className,
        launchMode: 'search_intent',
      });
    }
  }
  return [...definitions.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
}

function selectIcon(definition: ProviderDefinition, app?: InstalledApp): Icon {
  return app?.iconUri === undefined
    ? (definition.icon ?? { type: 'avatar', name: definition.name })
    : { type: 'image', uri: app.iconUri };
}

/** The sort is stable, so the definitions outside `orderedIds` keep their order. */
function sortDefinitions(
  definitions: ProviderDefinition[],
  orderedIds: readonly string[],
): ProviderDefinition[] {
  const getRank = ({ id }: ProviderDefinition): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return definitions.sort((first, second) => getRank(first) - getRank(second));
}

export function isEnabledWebSearch(provider: SearchProvider): boolean {
  return provider.isEnabled && provider.category === 'web';
}

/**
 * Lists every provider that can run a query on this phone, in the user's
 * order. The default provider and at least one web search are enabled.
 */
export function resolveProviders(
  preferences: ProviderPreferences,
  apps: readonly InstalledApp[],
  activities: readonly AppActivity[],
): SearchProvider[] {
  // Intents reach only the user's own profile.
  const appsByPackage: AppsByPackage = new Map(
    apps
      .filter(app => app.userSerial === undefined)
      .map(app => [app.packageName, app]),
  );
  const customDefinitions =
    preferences.customProviders.map(defineCustomProvider);
  const definitions = [
    ...PROVIDER_CATALOG.filter(
      entry => entry.urlTemplate || appsByPackage.has(entry.packageName),
    ),
    ...customDefinitions,
    ...defineActivityProviders(activities, appsByPackage),
  ];
  const defaultId =
    definitions.find(({ id }) => id === preferences.defaultProviderId)?.id ??
    WEB_SEARCH_ID;
  // A keyword that the user chose is not lost to an app installed later.
  const userKeywords = preferences.overrides
    .flatMap(({ keywords = [] }) => keywords)
    .map(keyword => keyword.toLowerCase());

  const providers = sortDefinitions(definitions, preferences.orderedIds).map(
    (definition): SearchProvider => {
      const { id, packageName } = definition;
      const app = appsByPackage.get(packageName);
      const override = preferences.overrides.find(entry => entry.id === id);
      const isCustom = customDefinitions.includes(definition);
      const isInstalled = app !== undefined;
      const isDefault = id === defaultId;
      return {
        ...definition,
        keywords:
          override?.keywords ??
          definition.keywords.filter(
            keyword => !userKeywords.includes(keyword),
          ),
        icon: selectIcon(definition, app),
        isCustom,
        isInstalled,
        isEnabled:
          isDefault ||
          (override?.isEnabled ??
            (isInstalled || isCustom || id === WEB_SEARCH_ID)),
        isDefault,
      };
    },
  );
  return providers.some(isEnabledWebSearch)
    ? providers
    : providers.map(provider =>
        provider.id === WEB_SEARCH_ID
          ? { ...provider, isEnabled: true }
          : provider,
      );
}
