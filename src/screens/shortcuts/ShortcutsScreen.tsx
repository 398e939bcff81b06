import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { ChipRow, ChoiceChip } from '../../components/Chip';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useIsNarrow } from '../../components/useIsNarrow';
import { t } from '../../i18n';
import type { SourceId } from '../../model/source';
import { selectIsIndexing } from '../../store/search/ranking-selectors';
import { ShortcutList } from './components/ShortcutList';
import { useFilterQuery } from './hooks/useFilterQuery';
import { useFocusedSelector } from './hooks/useFocusedSelector';
import { useShortcutSections } from './hooks/useShortcutSections';
import { toListEntries } from './shortcut-sections';

interface NewShortcutButtonProps {
  onPress: () => void;
}

function NewShortcutButton({
  onPress,
}: NewShortcutButtonProps): React.JSX.Element {
  const isNarrow = useIsNarrow();
  const fullLabel = t('shortcuts.list.newShortcut');
  return (
    <Button
      size="small"
      icon={Plus}
      label={isNarrow ? t('shortcuts.list.newShortcutShort') : fullLabel}
      accessibilityLabel={fullLabel}
      onPress={onPress}
    />
  );
}

export function ShortcutsScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [chosenSource, setChosenSource] = useState<SourceId>();
  const query = useFilterQuery(text);
  const { sections, totalCount } = useShortcutSections(query);
  const isIndexing = useFocusedSelector(selectIsIndexing);

  // A source leaves the chips with its last shortcut, and the list shows all again.
  const chosenSection = sections.find(({ source }) => source === chosenSource);
  const entries = useMemo(
    () => toListEntries(chosenSection ? [chosenSection] : sections),
    [chosenSection, sections],
  );
  const chipSections = sections.filter(
    section => section.shortcuts.length > 0 || section === chosenSection,
  );

  function handleShowAll(): void {
    setText('');
    setChosenSource(undefined);
  }

  function handleNewShortcut(): void {
    // A filter would hide the new shortcut on return.
    handleShowAll();
    navigation.navigate('ShortcutEditor', {});
  }

  const emptyState = isIndexing ? (
    <LoadingState message={t('shortcuts.list.loading')} />
  ) : (
    <EmptyState
      icon={SearchX}
      title={t('shortcuts.list.emptyTitle')}
      message={t(
        `shortcuts.list.${chosenSection ? 'emptySourceMessage' : 'emptyMessage'}`,
      )}
      action={{ label: t('shortcuts.list.showAll'), onPress: handleShowAll }}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title={t('common.tabs.Shortcuts')}
      headerAction={<NewShortcutButton onPress={handleNewShortcut} />}
    >
      <View className="px-3 py-1">
        <SearchField
          variant="filter"
          aria-label={t('shortcuts.list.filterLabel')}
          placeholder={t('shortcuts.list.filter', { count: totalCount })}
          value={text}
          onChangeText={setText}
        />
      </View>
      {chipSections.length > 0 && (
        <ChipRow>
          <ChoiceChip
            label={t('shortcuts.list.allSources')}
            isSelected={!chosenSection}
            onSelect={() => setChosenSource(undefined)}
          />
          {chipSections.map(({ source, shortcuts }) => (
            <ChoiceChip
              key={source}
              label={t('shortcuts.list.sourceCount', {
                name: t(`common.sourceNames.${source}`),
                total: shortcuts.length,
              })}
              isSelected={source === chosenSource}
              onSelect={() => setChosenSource(source)}
            />
          ))}
        </ChipRow>
      )}
      <View className="flex-1 px-3 pt-1">
        {entries.length > 0 ? (
          <ShortcutList
            entries={entries}
            filterKey={`${chosenSource} ${query}`}
          />
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="pb-6 pt-1"
          >
            {emptyState}
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}
