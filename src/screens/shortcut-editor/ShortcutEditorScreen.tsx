import {
  type RouteProp,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import React, { useMemo, useState } from 'react';
import { EmptyState, LoadingState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { createShortcutId, type Shortcut } from '../../model/shortcut';
import { SOURCE_IDS } from '../../model/source';
import type { RootRoutes } from '../../navigation/routes';
import { selectStoredShortcut } from '../../store/custom-shortcuts/custom-shortcut-selectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsIndexing } from '../../store/search/ranking-selectors';
import { selectOriginalShortcuts } from '../../store/search/source-selectors';
import { CustomEditor } from './CustomEditor';
import { OverrideEditor } from './OverrideEditor';

function useOriginalShortcut(id: string | undefined): Shortcut | undefined {
  const source = SOURCE_IDS.find(sourceId =>
    id?.startsWith(createShortcutId(sourceId, '')),
  );
  const shortcuts = useAppSelector(
    state => source && selectOriginalShortcuts(state, source),
  );
  return useMemo(
    () => shortcuts?.find(shortcut => shortcut.id === id),
    [id, shortcuts],
  );
}

/** The first defined `value`, so that a change in the store never replaces an open form. */
function useSnapshot<Value>(value: Value | undefined): Value | undefined {
  const [snapshot, setSnapshot] = useState(value);
  if (snapshot === undefined && value !== undefined) {
    setSnapshot(value);
  }
  return snapshot;
}

function MissingShortcut(): React.JSX.Element {
  const navigation = useNavigation();
  const isIndexing = useAppSelector(selectIsIndexing);
  return (
    <Screen title={t('shortcuts.editor.editTitle')}>
      {isIndexing ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={SearchX}
          title={t('shortcuts.editor.missingTitle')}
          message={t('shortcuts.editor.missingMessage')}
          action={{
            label: t('shortcuts.editor.goBack'),
            onPress: navigation.goBack,
          }}
        />
      )}
    </Screen>
  );
}

export function ShortcutEditorScreen(): React.JSX.Element {
  const { shortcutId, shared } =
    useRoute<RouteProp<RootRoutes, 'ShortcutEditor'>>().params;
  const currentStored = useAppSelector(state =>
    selectStoredShortcut(state, shortcutId),
  );
  const currentOriginal = useOriginalShortcut(shortcutId);
  const stored = useSnapshot(currentStored);
  const original = useSnapshot(currentOriginal);

  if (shortcutId === undefined || stored) {
    return <CustomEditor stored={stored} shared={shared} />;
  }
  return original ? (
    <OverrideEditor original={original} isAbsent={!currentOriginal} />
  ) : (
    <MissingShortcut />
  );
}
