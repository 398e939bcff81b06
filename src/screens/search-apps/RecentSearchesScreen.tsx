import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import React from 'react';
import { View } from 'react-native';
import { RETENTION_DAY_COUNT } from '../../app-search/recent-searches';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { clearRecentSearches } from '../../store/app-search/recent-search-thunks';
import { useAppDispatch } from '../../store/hooks';
import { RecentSearchItem } from './components/RecentSearchItem';
import { useRecentSearches } from './hooks/useRecentSearches';

export function RecentSearchesScreen(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const searches = useRecentSearches();
  const dayCount = RETENTION_DAY_COUNT;

  async function handleClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('appSearch.recent.clearTitle'),
      message: t('appSearch.recent.clearMessage'),
      confirmLabel: t('appSearch.recent.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(clearRecentSearches());
    }
  }

  if (searches.length === 0) {
    return (
      <Screen title={t('appSearch.recent.title')}>
        <EmptyState
          icon="history"
          tint="orange"
          title={t('appSearch.recent.emptyTitle')}
          message={t('appSearch.recent.emptyMessage', { dayCount })}
          action={{
            label: t('appSearch.recent.emptyAction'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('appSearch.recent.title')}
      isScrollable={false}
      footer={
        <Button
          variant="danger"
          label={t('appSearch.recent.clear')}
          onPress={handleClear}
        />
      }
    >
      <View className="flex-1 px-3">
        <FlashList
          data={searches}
          keyExtractor={shortcut => shortcut.id}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <AppText variant="caption" color="muted" className="px-1 pb-3 pt-1">
              {t('appSearch.recent.hint', { dayCount })}
            </AppText>
          }
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === searches.length - 1}
            >
              <RecentSearchItem shortcut={item} />
            </CardSegment>
          )}
        />
      </View>
    </Screen>
  );
}
