import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { View } from 'react-native';
import type { SearchProvider } from '../../app-search/provider';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ReorderList } from '../../components/ReorderList';
import { Screen } from '../../components/Screen';
import { Section, SectionHeading } from '../../components/Section';
import { t } from '../../i18n';
import { selectProviders } from '../../store/app-search/provider-selectors';
import { providersReordered } from '../../store/app-search/search-providers-slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DefaultProviderSection } from './components/DefaultProviderSection';
import { ProviderRow } from './components/ProviderRow';

function isOwnProvider(provider: SearchProvider): boolean {
  return provider.isInstalled || provider.isCustom || provider.isEnabled;
}

export function SearchAppsScreen(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const providers = useAppSelector(selectProviders);
  const [isExpanded, setIsExpanded] = useState(false);
  const otherProviders = providers.filter(entry => !isOwnProvider(entry));

  return (
    <Screen
      title={t('appSearch.list.title')}
      headerAction={
        <Button
          size="small"
          icon={Plus}
          label={t('appSearch.list.add')}
          accessibilityLabel={t('appSearch.editor.newTitle')}
          onPress={() => navigation.navigate('SearchAppEditor', {})}
        />
      }
    >
      <DefaultProviderSection />
      <View>
        <SectionHeading title={t('appSearch.list.apps')} />
        <AppText variant="caption" color="muted" className="px-3.5 pb-2">
          {t('appSearch.list.appsHint')}
        </AppText>
        <Card>
          <ReorderList
            items={providers.filter(isOwnProvider)}
            getKey={provider => provider.id}
            getName={provider => provider.name}
            renderRow={provider => <ProviderRow provider={provider} />}
            onReorder={items =>
              dispatch(providersReordered(items.map(({ id }) => id)))
            }
          />
        </Card>
      </View>
      {otherProviders.length > 0 && (
        <Section
          title={t('appSearch.list.more')}
          footer={t('appSearch.list.moreFooter')}
        >
          {isExpanded ? (
            otherProviders.map(provider => (
              <ProviderRow key={provider.id} provider={provider} />
            ))
          ) : (
            <Button
              variant="text"
              label={t('appSearch.list.showMore', {
                count: otherProviders.length,
              })}
              onPress={() => setIsExpanded(true)}
            />
          )}
        </Section>
      )}
    </Screen>
  );
}
