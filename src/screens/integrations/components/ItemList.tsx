import { FlashList } from '@shopify/flash-list';
import Trash from 'lucide-react-native/icons/trash';
import React, { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ShortcutRow } from '../../../components/ShortcutRow';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import { createItemShortcutId } from '../../../integrations/item-shortcuts';
import type { IntegrationItem } from '../../../model/integration';
import type { Shortcut } from '../../../model/shortcut';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { removeAddedItem } from '../../../store/integrations/added-items';
import {
  selectAddedItems,
  selectSyncedItems,
} from '../../../store/integrations/integration-selectors';
import { launch } from '../../../store/search/launch';
import { ShortcutSheet } from '../../search/components/ShortcutSheet';
import { useLaunch } from '../../search/hooks/useLaunch';

const styles = StyleSheet.create({
  content: { paddingHorizontal: 12, paddingBottom: 24 },
});

interface ItemListProps {
  providerId: string;
  shortcuts: readonly Shortcut[];
  header: React.JSX.Element;
}

export function ItemList({
  providerId,
  shortcuts,
  header,
}: ItemListProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const runLaunch = useLaunch();
  const [sheetShortcut, setSheetShortcut] = useState<Shortcut | null>(null);
  const addedItems = useAppSelector(state =>
    selectAddedItems(state, providerId),
  );
  const syncedItems = useAppSelector(state =>
    selectSyncedItems(state, providerId),
  );
  // An item that the account has too would stay in the list, without its pin.
  const removableItems = useMemo(() => {
    const syncedIds = new Set(syncedItems.map(({ id }) => id));
    return new Map(
      addedItems
        .filter(({ id }) => !syncedIds.has(id))
        .map(item => [createItemShortcutId(providerId, item.id), item]),
    );
  }, [addedItems, syncedItems, providerId]);

  function handleRemove(item: IntegrationItem, title: string): void {
    const undo = dispatch(removeAddedItem(providerId, item));
    showToast({
      message: t('integrations.items.removed', { title }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  function renderRow(shortcut: Shortcut, index: number): React.JSX.Element {
    const { id, title, target } = shortcut;
    const removableItem = removableItems.get(id);
    return (
      <CardSegment
        isFirst={index === 0}
        isLast={index === shortcuts.length - 1}
      >
        <View
          className={`flex-row items-center ${removableItem ? 'pr-1' : 'pr-0'}`}
        >
          <View className="flex-1">
            <ShortcutRow
              // The screen's title already names the provider.
              shortcut={{ ...shortcut, tag: undefined }}
              isSourceKnown
              onPress={() =>
                runLaunch(launch({ target, choice: { id, query: '' } }))
              }
              onLongPress={() => setSheetShortcut(shortcut)}
            />
          </View>
          {removableItem && (
            <IconButton
              icon={Trash}
              variant="muted"
              label={t('integrations.items.remove', { title })}
              onPress={() => handleRemove(removableItem, title)}
            />
          )}
        </View>
      </CardSegment>
    );
  }

  return (
    <>
      <FlashList
        data={shortcuts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => renderRow(item, index)}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {sheetShortcut && (
        <ShortcutSheet
          shortcut={sheetShortcut}
          query=""
          runLaunch={runLaunch}
          onClose={() => setSheetShortcut(null)}
        />
      )}
    </>
  );
}
