import React, { useCallback } from 'react';
import { t } from '../../../i18n';
import type { AppActivity } from '../../../services/apps';
import { useServices } from '../../../store/hooks';
import { sortByTitle } from '../../shortcuts/sort-by-title';
import {
  getDefaultActivityLabel,
  getShortClassName,
} from '../components/AppRows';
import { ListFailure, PickerScreen } from '../components/PickerScreen';
import type { StepProps } from '../editor-steps';
import { useServiceList } from '../hooks/useServiceList';
import { useShortcutForm } from '../hooks/useShortcutForm';

export function ActivityStep({
  navigation,
  route,
}: StepProps<'Activities'>): React.JSX.Element {
  const { field, packageName } = route.params;
  const { apps } = useServices();
  const { setTarget, suggestTitle } = useShortcutForm();
  const { items, errorCode, reload } = useServiceList(
    useCallback(() => apps.listActivities(packageName), [apps, packageName]),
  );

  function handleSelect(activity?: AppActivity): void {
    setTarget({ [field]: { packageName, className: activity?.className } });
    if (activity) {
      suggestTitle(activity.label);
    }
    navigation.goBack();
  }

  const options = items && [
    { title: getDefaultActivityLabel(field), onSelect: () => handleSelect() },
    ...sortByTitle(
      items.map(activity => ({
        title: activity.label,
        subtitle: getShortClassName(activity.className),
        onSelect: () => handleSelect(activity),
      })),
    ),
  ];

  return (
    <PickerScreen
      title={t('shortcuts.pickers.activities.title')}
      searchLabel={t('shortcuts.pickers.activities.search')}
      options={options}
      notice={errorCode && <ListFailure onRetry={reload} />}
    />
  );
}
