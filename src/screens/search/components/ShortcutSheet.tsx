import React from 'react';
import { View } from 'react-native';
import { Sheet, SheetAction } from '../../../components/Sheet';
import { ShortcutSummary } from '../../../components/ShortcutSummary';
import { t } from '../../../i18n';
import type { UsageTable } from '../../../model/usage';
import { summarizeUsage } from '../../../search';
import { useAppSelector } from '../../../store/hooks';
import { launch } from '../../../store/search/launch';
import { useAppActions } from '../hooks/useAppActions';
import type { RunLaunch } from '../hooks/useLaunch';
import { useSheetActions } from '../hooks/useSheetActions';
import type { ShortcutSelection } from '../result-row';

function describeUsage(usage: UsageTable, id: string): string {
  const summary = summarizeUsage(usage, id);
  if (!summary) {
    return t('search.sheet.neverOpened');
  }
  const { launchCount: count, usualQuery: query } = summary;
  return query === undefined
    ? t('search.sheet.opened', { count })
    : t('search.sheet.openedWith', { count, query });
}

interface ShortcutSheetProps extends ShortcutSelection {
  runLaunch: RunLaunch;
  onClose: () => void;
}

export function ShortcutSheet({
  shortcut,
  query,
  runLaunch,
  onClose,
}: ShortcutSheetProps): React.JSX.Element {
  const subtitle = useAppSelector(state =>
    describeUsage(state.usage, shortcut.id),
  );
  const sheetActions = useSheetActions(shortcut);
  const { appShortcuts, systemActions } = useAppActions(shortcut, runLaunch);
  const ownActions = (shortcut.actions ?? []).map(action => ({
    icon: action.glyph,
    label: action.label,
    detail: action.detail,
    onPress: () =>
      runLaunch(
        launch({ target: action.target, choice: { id: shortcut.id, query } }),
      ),
  }));
  const groups = [ownActions, appShortcuts, sheetActions, systemActions].filter(
    group => group.length > 0,
  );

  return (
    <Sheet
      label={shortcut.title}
      header={
        <ShortcutSummary
          shortcut={{ ...shortcut, subtitle }}
          subtitleLineCount={3}
        />
      }
      onClose={onClose}
    >
      {groups.map((group, groupIndex) => (
        <View
          key={groupIndex}
          className={groupIndex > 0 ? 'mt-2 border-t border-control pt-2' : ''}
        >
          {group.map((entry, index) => (
            <SheetAction
              key={index}
              {...entry}
              onPress={() => {
                onClose();
                entry.onPress();
              }}
            />
          ))}
        </View>
      ))}
    </Sheet>
  );
}
