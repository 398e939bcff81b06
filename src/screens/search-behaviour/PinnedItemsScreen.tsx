import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import React from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ReorderList } from '../../components/ReorderList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShortcutSummary } from '../../components/ShortcutSummary';
import { useToast } from '../../components/ToastProvider';
import { t } from '../../i18n';
import type { Shortcut } from '../../model/shortcut';
import { useAppDispatch } from '../../store/hooks';
import {
  pinChanged,
  pinsReordered,
} from '../../store/search/customizations-slice';
import { useSearchIndex } from '../../store/search/useSearchIndex';

export function PinnedItemsScreen(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const pinned = useSearchIndex().listPinned();

  function handleReorder(shortcuts: Shortcut[]): void {
    dispatch(pinsReordered(shortcuts.map(({ id }) => id)));
  }

  function handleUnpin({ id, title }: Shortcut): void {
    dispatch(pinChanged({ id, isPinned: false }));
    showToast({
      message: t('settings.pinned.unpinned', { title }),
      action: { label: t('common.undo'), onPress: () => handleReorder(pinned) },
    });
  }

  return (
    <Screen title={t('settings.pinned.title')}>
      {pinned.length === 0 ? (
        <EmptyState
          icon={Pin}
          title={t('settings.pinned.emptyTitle')}
          message={t('settings.pinned.emptyMessage')}
        />
      ) : (
        <Section footer={t('settings.pinned.hint')}>
          <ReorderList
            items={pinned}
            getKey={shortcut => shortcut.id}
            getName={shortcut => shortcut.title}
            onReorder={handleReorder}
            renderRow={shortcut => (
              <View className="min-h-row flex-row items-center gap-3 pl-3.5 pr-1">
                <View className="flex-1 flex-row items-center gap-3 py-row">
                  <ShortcutSummary shortcut={shortcut} />
                </View>
                <IconButton
                  icon={PinOff}
                  variant="muted"
                  label={t('settings.pinned.unpin', { title: shortcut.title })}
                  onPress={() => handleUnpin(shortcut)}
                />
              </View>
            )}
          />
        </Section>
      )}
    </Screen>
  );
}
