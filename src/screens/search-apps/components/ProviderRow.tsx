import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';
import type { SearchProvider } from '../../../app-search/provider';
import { isEnabledWebSearch } from '../../../app-search/resolve-providers';
import { ListRow } from '../../../components/ListRow';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import { SwitchIndicator } from '../../../components/SwitchIndicator';
import { useToast } from '../../../components/ToastProvider';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import { selectProviders } from '../../../store/app-search/provider-selectors';
import { providerChanged } from '../../../store/app-search/search-providers-slice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

function describeProvider({ keywords, isDefault }: SearchProvider): string {
  const keywordList =
    keywords.length > 0
      ? t('appSearch.list.keywords', {
          count: keywords.length,
          keywords: keywords.join(', '),
        })
      : t('appSearch.list.noKeyword');
  return isDefault
    ? `${keywordList} · ${t('appSearch.list.isDefault')}`
    : keywordList;
}

interface ProviderRowProps {
  provider: SearchProvider;
}

/** Opens the provider's editor, and has a switch of its own. */
export function ProviderRow({ provider }: ProviderRowProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id, name, icon, isEnabled, isDefault } = provider;
  const isOnlyWebSearch = useAppSelector(
    state =>
      isEnabledWebSearch(provider) &&
      selectProviders(state).filter(isEnabledWebSearch).length === 1,
  );

  function handleToggle(): void {
    if (isDefault) {
      showToast({ message: t('appSearch.list.defaultStaysOn') });
    } else if (isOnlyWebSearch) {
      showToast({ message: t('appSearch.list.webSearchStaysOn') });
    } else {
      dispatch(providerChanged({ id, isEnabled: !isEnabled }));
    }
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <ListRow
          leading={<ShortcutIcon icon={icon} />}
          title={name}
          subtitle={describeProvider(provider)}
          onPress={() =>
            navigation.navigate('SearchAppEditor', { providerId: id })
          }
        />
      </View>
      <View className="h-7 w-px bg-control" />
      <Touchable
        role="switch"
        aria-label={name}
        aria-checked={isEnabled}
        onPress={handleToggle}
        className="min-h-row justify-center px-3.5"
      >
        <SwitchIndicator isOn={isEnabled} />
      </Touchable>
    </View>
  );
}
