import React, { useCallback } from 'react';
import { findPackage } from '../../../custom-shortcuts/target-description';
import { t } from '../../../i18n';
import type { AppActivity } from '../../../services/apps';
import { createAppIcon } from '../../../sources/app-source';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector, useServices } from '../../../store/hooks';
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
  const app = findPackage(useAppSelector(selectInstalledApps), packageName);
  const icon = createAppIcon(app?.iconUri);
  const { setTarget, suggestTitle } = useShortcutForm();
  const { items, errorCode, reload } = useServiceList(
    useCallback(() => apps.listActivities(packageName), [apps, packageName]),
  );

  function handleSelect(activity?: AppActivity): void {
    setTarget({ [field]: { packageName, className: activity?.className } });
    suggestTitle(activity?.label ?? app?.label ?? '');
    navigation.popTo('Form');
  }

  const options = items && [
    {
      title: getDefaultActivityLabel(field),
      icon,
      onSelect: () => handleSelect(),
    },
    ...sortByTitle(
      items.map(activity => ({
        title: activity.label,
        subtitle: getShortClassName(activity.className),
        icon,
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
