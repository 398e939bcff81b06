import Lock from 'lucide-react-native/icons/lock';
import Workflow from 'lucide-react-native/icons/workflow';
import React, { useCallback } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { TYPE_ICONS } from '../../../custom-shortcuts/target-description';
import { t } from '../../../i18n';
import { launchTarget } from '../../../launch/launch-target';
import { TASKER_APP, TASKER_LISTING } from '../../../launch/tasker';
import { useServices } from '../../../store/hooks';
import { useLaunch } from '../../search/hooks/useLaunch';
import { sortByTitle } from '../../shortcuts/sort-by-title';
import { usePermission } from '../../sources/usePermission';
import { ListFailure, PickerScreen } from '../components/PickerScreen';
import type { StepProps } from '../editor-steps';
import { useServiceList } from '../hooks/useServiceList';
import { useShortcutForm } from '../hooks/useShortcutForm';

export function TaskStep({
  navigation,
}: StepProps<'Tasks'>): React.JSX.Element {
  const services = useServices();
  const runLaunch = useLaunch();
  const permission = usePermission('tasker');
  const { setTarget, suggestTitle } = useShortcutForm();
  const { items, errorCode, reload } = useServiceList(
    useCallback(() => services.tasker.listTasks(), [services]),
  );

  function handleSelect(taskName: string): void {
    setTarget({ taskName });
    suggestTitle(taskName);
    navigation.popTo('Form');
  }

  function renderTaskerNotice(
    state: 'missing' | 'access' | 'empty',
  ): React.JSX.Element {
    const isMissing = state === 'missing';
    const target = isMissing ? TASKER_LISTING : TASKER_APP;
    return (
      <EmptyState
        icon={Workflow}
        tint="amber"
        title={t(`shortcuts.pickers.tasks.${state}Title`)}
        message={t(`shortcuts.pickers.tasks.${state}Message`)}
        action={{
          label: t(`shortcuts.pickers.tasks.${isMissing ? 'install' : 'open'}`),
          onPress: () => runLaunch(() => launchTarget(services, target)),
        }}
      />
    );
  }

  function renderNotice(): React.ReactNode {
    switch (errorCode) {
      case undefined:
        return items?.length === 0 && renderTaskerNotice('empty');
      case 'no_handler':
        return renderTaskerNotice('missing');
      case 'external_access_off':
        return renderTaskerNotice('access');
      case 'permission_denied':
        return (
          <EmptyState
            icon={Lock}
            tint="amber"
            title={t('shortcuts.pickers.tasks.permissionTitle')}
            message={t('shortcuts.pickers.tasks.permissionMessage')}
            action={{
              label: permission.actionLabel,
              onPress: () => permission.grant().then(reload),
            }}
          />
        );
      default:
        return <ListFailure onRetry={reload} />;
    }
  }

  const options = items?.map(({ name, projectName }) => ({
    title: name,
    subtitle: projectName ?? undefined,
    icon: TYPE_ICONS.task,
    onSelect: () => handleSelect(name),
  }));

  return (
    <PickerScreen
      title={t('shortcuts.pickers.tasks.title')}
      searchLabel={t('shortcuts.pickers.tasks.search')}
      options={options && sortByTitle(options)}
      notice={renderNotice()}
    />
  );
}
