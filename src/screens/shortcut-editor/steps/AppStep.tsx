import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import React from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { t } from '../../../i18n';
import type { InstalledApp } from '../../../services/apps';
import { createAppIcon } from '../../../sources/app-source';
import {
  selectInstalledApps,
  selectIsCatalogLoading,
} from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import { sortByTitle } from '../../shortcuts/sort-by-title';
import { type PickerOption, PickerScreen } from '../components/PickerScreen';
import type { StepProps } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';

export function AppStep({
  navigation,
  route,
}: StepProps<'Apps'>): React.JSX.Element {
  const { field } = route.params;
  const { setTarget, suggestTitle } = useShortcutForm();
  const apps = useAppSelector(selectInstalledApps);
  const isLoading = useAppSelector(selectIsCatalogLoading) && apps.length === 0;

  function handleSelect(app: InstalledApp): void {
    const { packageName, userSerial } = app;
    const hasSiblings = apps.some(
      other =>
        other !== app &&
        other.packageName === packageName &&
        other.userSerial === userSerial,
    );
    // Without a class name, the shortcut survives an app that swaps its launcher activity.
    const className =
      field === 'app' && hasSiblings ? app.className : undefined;
    const selection = { packageName, className, userSerial };
    setTarget({ [field]: selection });
    if (field === 'app') {
      suggestTitle(app.label);
    }
    if (field === 'app' && userSerial === undefined && !hasSiblings) {
      navigation.replace('Activities', { field, packageName });
    } else {
      navigation.popTo('Form');
    }
  }

  const anyAppOption: PickerOption = {
    title: t('shortcuts.fields.anyApp'),
    icon: { type: 'glyph', glyph: 'layout-grid', tint: 'gray' },
    onSelect: () => {
      setTarget({ [field]: null });
      navigation.popTo('Form');
    },
  };
  // An intent or a link cannot name an app in the work profile.
  const appOptions = sortByTitle(
    apps
      .filter(app => field === 'app' || app.userSerial === undefined)
      .map(app => ({
        title: app.label,
        subtitle:
          app.userSerial === undefined
            ? undefined
            : t('shortcuts.pickers.apps.work'),
        icon: createAppIcon(app.iconUri),
        onSelect: () => handleSelect(app),
      })),
  );
  const options = field === 'app' ? appOptions : [anyAppOption, ...appOptions];

  return (
    <PickerScreen
      title={t('shortcuts.pickers.apps.title')}
      searchLabel={t('shortcuts.pickers.apps.search')}
      options={isLoading ? undefined : options}
      notice={
        !isLoading &&
        options.length === 0 && (
          <EmptyState
            icon={LayoutGrid}
            title={t('shortcuts.pickers.apps.emptyTitle')}
            message={t('shortcuts.pickers.apps.emptyMessage')}
            action={{
              label: t('shortcuts.editor.goBack'),
              onPress: navigation.goBack,
            }}
          />
        )
      }
    />
  );
}
