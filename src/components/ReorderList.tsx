import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import React, { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { t } from '../i18n';
import { type Drag, ReorderRow } from './ReorderRow';
import { Sheet, SheetAction } from './Sheet';

interface ReorderListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  getName: (item: Item) => string;
  renderRow: (item: Item) => React.ReactNode;
  onReorder: (items: Item[]) => void;
}

/** The rows of a card. Dragging a row's handle moves it; tapping it offers the moves. */
export function ReorderList<Item>({
  items,
  getKey,
  getName,
  renderRow,
  onReorder,
}: ReorderListProps<Item>): React.JSX.Element {
  const drag = useSharedValue<Drag | null>(null);
  const [heights, setHeights] = useState<Record<string, number>>({});
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const rowHeights = items.map(item => heights[getKey(item)]);
  const lastIndex = items.length - 1;

  function moveItem(fromIndex: number, toIndex: number): void {
    const movedItems = [...items];
    movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
    onReorder(movedItems);
    drag.set(null);
    setMenuIndex(null);
  }

  function renderMenu(index: number): React.JSX.Element {
    const moves = [
      { name: 'top', icon: ArrowUpToLine, toIndex: 0 },
      { name: 'up', icon: ArrowUp, toIndex: Math.max(index - 1, 0) },
      {
        name: 'down',
        icon: ArrowDown,
        toIndex: Math.min(index + 1, lastIndex),
      },
      { name: 'bottom', icon: ArrowDownToLine, toIndex: lastIndex },
    ] as const;
    return (
      <Sheet label={getName(items[index])} onClose={() => setMenuIndex(null)}>
        {moves
          .filter(move => move.toIndex !== index)
          .map(move => (
            <SheetAction
              key={move.name}
              icon={move.icon}
              label={t(`common.reorder.${move.name}`)}
              onPress={() => moveItem(index, move.toIndex)}
            />
          ))}
      </Sheet>
    );
  }

  return (
    <>
      {items.map((item, index) => (
        <ReorderRow
          key={getKey(item)}
          index={index}
          name={getName(item)}
          drag={drag}
          rowHeights={rowHeights}
          onMeasure={height =>
            setHeights(current => ({ ...current, [getKey(item)]: height }))
          }
          onDrop={toIndex => moveItem(index, toIndex)}
          onHandlePress={() => setMenuIndex(lastIndex > 0 ? index : null)}
        >
          {renderRow(item)}
        </ReorderRow>
      ))}
      {menuIndex !== null && renderMenu(menuIndex)}
    </>
  );
}
