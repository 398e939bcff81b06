import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React, { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { EmptyState, LoadingState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import { t } from '../../../i18n';
import type { Icon } from '../../../model/icon';
import { MAX_QUERY_LENGTH, normalizeText } from '../../../search';

const styles = StyleSheet.create({
  content: { paddingBottom: 24 },
});

export interface PickerOption {
  title: string;
  subtitle?: string;
  icon: Icon;
  onSelect: () => void;
}

function filterOptions(options: PickerOption[], query: string): PickerOption[] {
  const words = query.split(/\s+/).map(normalizeText);
  return options.filter(({ title, subtitle = '' }) => {
    const text = normalizeText(`${title} ${subtitle}`);
    return words.every(word => text.includes(word));
  });
}

interface ListFailureProps {
  onRetry: () => void;
}

export function ListFailure({ onRetry }: ListFailureProps): React.JSX.Element {
  return (
    <EmptyState
      icon={TriangleAlert}
      tint="amber"
      title={t('shortcuts.pickers.failedTitle')}
      message={t('shortcuts.pickers.failedMessage')}
      action={{ label: t('common.retry'), onPress: () => onRetry() }}
    />
  );
}

interface PickerScreenProps {
  title: string;
  searchLabel: string;
  /** Undefined while they load. */
  options: PickerOption[] | undefined;
  /** An error or empty state, which replaces the list. */
  notice?: React.ReactNode;
}

/** A step that chooses one option from a searchable list. */
export function PickerScreen({
  title,
  searchLabel,
  options,
  notice,
}: PickerScreenProps): React.JSX.Element {
  const [query, setQuery] = useState('');
  if (notice || !options) {
    return <Screen title={title}>{notice || <LoadingState />}</Screen>;
  }

  const matches = filterOptions(options, query);
  return (
    <Screen title={title} isScrollable={false}>
      <View className="flex-1 gap-3 px-3 pt-1">
        <SearchField
          variant="filter"
          placeholder={searchLabel}
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
        {matches.length === 0 ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <EmptyState
              icon={SearchX}
              title={t('shortcuts.pickers.noMatchTitle')}
              message={t('shortcuts.pickers.noMatchMessage')}
              action={{
                label: t('shortcuts.pickers.clearSearch'),
                onPress: () => setQuery(''),
              }}
            />
          </ScrollView>
        ) : (
          <FlashList
            data={matches}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            renderItem={({ item, index }) => (
              <CardSegment
                isFirst={index === 0}
                isLast={index === matches.length - 1}
              >
                <ListRow
                  title={item.title}
                  subtitle={item.subtitle}
                  leading={<ShortcutIcon icon={item.icon} />}
                  onPress={item.onSelect}
                />
              </CardSegment>
            )}
          />
        )}
      </View>
    </Screen>
  );
}
