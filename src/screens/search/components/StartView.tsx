import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconLabelButton } from '../../../components/IconLabelButton';
import { SectionHeading } from '../../../components/Section';
import { ShortcutRow } from '../../../components/ShortcutRow';
import { useIsNarrow } from '../../../components/useIsNarrow';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import { useAppSelector } from '../../../store/hooks';
import { selectIsIndexing } from '../../../store/search/ranking-selectors';
import { useSearchIndex } from '../../../store/search/useSearchIndex';
import { StorageBanners } from '../../settings/StorageBanners';
import type { ResultRow } from '../result-row';
import { StackedCards } from './StackedCards';

const RECENT_ITEM_COUNT = 6;

interface StartViewProps {
  /** Over another app, headings and hints would stand on an unknown background. */
  isOverlay: boolean;
  isReversed: boolean;
  createRow: (shortcut: Shortcut) => ResultRow;
}

/** What search shows before anything is typed. */
export function StartView({
  isOverlay,
  isReversed,
  createRow,
}: StartViewProps): React.JSX.Element {
  const index = useSearchIndex();
  const columnClass = useIsNarrow() ? 'w-1/4' : 'w-1/5';
  const isIndexing = useAppSelector(selectIsIndexing);
  const { pinnedSectionOn, recentSectionOn } = useAppSelector(
    state => state.settings,
  );
  const pinned = pinnedSectionOn ? index.listPinned() : [];
  const recent = recentSectionOn ? index.listLikely(RECENT_ITEM_COUNT) : [];
  const isHintShown =
    pinnedSectionOn &&
    recentSectionOn &&
    !isOverlay &&
    !isIndexing &&
    pinned.length + recent.length === 0;

  return (
    <StackedCards isReversed={isReversed}>
      <StorageBanners />
      {pinned.length > 0 && (
        <View>
          {!isOverlay && <SectionHeading title={t('search.pinned')} />}
          <Card testID="pinned-items" className="flex-row flex-wrap px-1 py-2">
            {pinned.map(shortcut => {
              const { onPress, onLongPress } = createRow(shortcut);
              return (
                <IconLabelButton
                  key={shortcut.id}
                  icon={shortcut.icon}
                  iconSize={48}
                  label={shortcut.title}
                  onPress={onPress}
                  onLongPress={onLongPress}
                  className={columnClass}
                />
              );
            })}
          </Card>
        </View>
      )}
      {recent.length > 0 && (
        <View>
          {!isOverlay && <SectionHeading title={t('search.recent')} />}
          <Card className={isReversed ? 'flex-col-reverse' : 'flex-col'}>
            {recent.map(shortcut => (
              <ShortcutRow key={shortcut.id} {...createRow(shortcut)} />
            ))}
          </Card>
        </View>
      )}
      {isHintShown && (
        <EmptyState
          icon={Sparkles}
          title={t('search.startTitle')}
          message={t('search.startMessage')}
        />
      )}
    </StackedCards>
  );
}
