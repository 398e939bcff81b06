import AppWindow from 'lucide-react-native/icons/app-window';
import React, { useCallback } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useToast } from '../../../components/ToastProvider';
import { findPackage } from '../../../custom-shortcuts/target-description';
import { t } from '../../../i18n';
import { isTargetSafe } from '../../../launch/target-safety';
import type { AppActivity } from '../../../services/apps';
import { createAppIcon } from '../../../sources/app-source';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector, useServices } from '../../../store/hooks';
import { useLaunch } from '../../search/hooks/useLaunch';
import { sortByTitle } from '../../shortcuts/sort-by-title';
import { ListFailure, PickerScreen } from '../components/PickerScreen';
import type { StepProps } from '../editor-steps';
import { useServiceList } from '../hooks/useServiceList';
import { useShortcutForm } from '../hooks/useShortcutForm';

/** Lists the apps that make shortcuts in a picker of their own. */
export function AppShortcutStep({
  navigation,
}: StepProps<'AppShortcuts'>): React.JSX.Element {
  const { appShortcuts } = useServices();
  const showToast = useToast();
  const runLaunch = useLaunch();
  const apps = useAppSelector(selectInstalledApps);
  const { setTarget, suggestTitle } = useShortcutForm();
  const { items, errorCode, reload } = useServiceList(
    useCallback(() => appShortcuts.listPickers(), [appShortcuts]),
  );

  async function pickShortcut(picker: AppActivity): Promise<void> {
    const picked = await appShortcuts.pickShortcut(picker);
    if (!picked) {
      return;
    }
    const { intent, label } = picked;
    if (!intent || !isTargetSafe({ type: 'intent', intent })) {
      showToast({ message: t('shortcuts.pickers.appShortcuts.unsupported') });
      return;
    }
    setTarget({ targetType: 'picked', pickedIntent: intent });
    suggestTitle(label.trim() || picker.label);
    navigation.popTo('Form');
  }

  const options = items?.map(picker => {
    const app = findPackage(apps, picker.packageName);
    return {
      title: picker.label,
      subtitle: app?.label,
      icon: createAppIcon(app?.iconUri),
      onSelect: () => runLaunch(() => pickShortcut(picker)),
    };
  });
  const emptyState = items?.length === 0 && (
    <EmptyState
      icon={AppWindow}
      title={t('shortcuts.pickers.appShortcuts.emptyTitle')}
      message={t('shortcuts.pickers.appShortcuts.emptyMessage')}
      action={{
        label: t('shortcuts.editor.useTemplate'),
        onPress: () => navigation.replace('Templates'),
      }}
    />
  );

  return (
    <PickerScreen
      title={t('shortcuts.pickers.appShortcuts.title')}
      searchLabel={t('shortcuts.pickers.appShortcuts.search')}
      options={options && sortByTitle(options)}
      notice={errorCode ? <ListFailure onRetry={reload} /> : emptyState}
    />
  );
}
