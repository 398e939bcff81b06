import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pin from 'lucide-react-native/icons/pin';
import React, { memo, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { SectionHeading } from '../../../components/Section';
import { ShortcutRow } from '../../../components/ShortcutRow';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import {
  selectHiddenIds,
  selectPinnedIds,
} from '../../../store/search/ranking-selectors';
import { useTheme } from '../../../theme/ThemeProvider';
import { useFocusedSelector } from '../hooks/useFocusedSelector';
import type { ListEntry } from '../shortcut-sections';

/** FlashList lays out every entry that it gets, so it gets more only near the end. */
const FIRST_PAGE_SIZE = 200;

interface MarkProps {
  icon: LucideIcon;
  label: string;
  color: string;
}

function Mark({ icon: Icon, label, color }: MarkProps): React.JSX.Element {
  return (
    <View role="img" aria-label={label}>
      <Icon size={18} color={color} />
    </View>
  );
}

function getSubtitle({
  subtitle,
  keywords,
  source,
}: Shortcut): string | undefined {
  // An app has no keywords but the user's own.
  return source === 'app' && keywords.length > 0
    ? t('shortcuts.list.keywords', { keywords: keywords.join(', ') })
    : subtitle;
}

interface ManagedRowProps {
  shortcut: Shortcut;
}

const ManagedRow = memo(function ManagedRowContent({
  shortcut,
}: ManagedRowProps): React.JSX.Element {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { id } = shortcut;
  const isPinned = useFocusedSelector(state => selectPinnedIds(state).has(id));
  const isHidden = useFocusedSelector(state => selectHiddenIds(state).has(id));

  return (
    <ShortcutRow
      isSourceKnown
      shortcut={{ ...shortcut, subtitle: getSubtitle(shortcut) }}
      onPress={() => navigation.navigate('ShortcutEditor', { shortcutId: id })}
      trailing={
        <>
          {isHidden && (
            <Mark
              icon={EyeOff}
              label={t('shortcuts.list.hidden')}
              color={colors.muted}
            />
          )}
          {isPinned && (
            <Mark
              icon={Pin}
              label={t('shortcuts.list.pinned')}
              color={colors.primary}
            />
          )}
          <ChevronRight size={20} color={colors.muted} />
        </>
      }
    />
  );
});

function ListFooter(): React.JSX.Element {
  return <View className="h-3" />;
}

interface ShortcutListProps {
  entries: readonly ListEntry[];
  /** The list returns to its top when this changes. */
  filterKey: string;
}

export const ShortcutList = memo(function ShortcutListContent({
  entries,
  filterKey,
}: ShortcutListProps): React.JSX.Element {
  const listRef = useRef<FlashListRef<ListEntry>>(null);
  const [page, setPage] = useState({ filterKey, size: FIRST_PAGE_SIZE });
  if (page.filterKey !== filterKey) {
    setPage({ filterKey, size: FIRST_PAGE_SIZE });
  }
  const pageEntries = useMemo(
    () => entries.slice(0, page.size),
    [entries, page.size],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);

  function handleEndReached(): void {
    if (page.size < entries.length) {
      setPage({ filterKey, size: page.size * 2 });
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={pageEntries}
      onEndReachedThreshold={4}
      onEndReached={handleEndReached}
      getItemType={entry => typeof entry}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListFooterComponent={ListFooter}
      renderItem={({ item: entry, index }) =>
        typeof entry === 'string' ? (
          <View className={index > 0 ? 'pt-3' : 'pt-0'}>
            <SectionHeading title={t(`common.sourceNames.${entry}`)} />
          </View>
        ) : (
          <CardSegment
            isFirst={typeof entries[index - 1] !== 'object'}
            isLast={typeof entries[index + 1] !== 'object'}
          >
            <ManagedRow shortcut={entry} />
          </CardSegment>
        )
      }
    />
  );
});
