import React from 'react';
import { useWatch } from 'react-hook-form';
import { ShortcutIcon } from '../../../components/ShortcutIcon';
import type { AppSelection } from '../../../custom-shortcuts/form-values';
import { t } from '../../../i18n';
import type { InstalledApp } from '../../../services/apps';
import { createAppIcon, findApp } from '../../../sources/app-source';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import { type EditorSteps, useStepNavigation } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';
import { ChoiceRow } from './ChoiceRow';

/** The last part of a class name, which is all that tells most activities apart. */
export function getShortClassName(className: string): string {
  return className.slice(className.lastIndexOf('.') + 1);
}

export function getDefaultActivityLabel(field: 'app' | 'intentApp'): string {
  return t(
    field === 'app'
      ? 'shortcuts.fields.mainActivity'
      : 'shortcuts.fields.anyActivity',
  );
}

/** Prefers the launcher activity that `selection` names, where a package has several. */
function findSelectedApp(
  apps: readonly InstalledApp[],
  { packageName, className, userSerial }: AppSelection,
): InstalledApp | undefined {
  const classMatches = apps.filter(app => app.className === className);
  return findApp([...classMatches, ...apps], packageName, userSerial);
}

interface AppRowsProps {
  field: EditorSteps['Apps']['field'];
  error?: string;
}

/** The row that chooses an app and, except for a link, the row for its activity. */
export function AppRows({ field, error }: AppRowsProps): React.JSX.Element {
  const navigation = useStepNavigation();
  const { control } = useShortcutForm();
  const selection: AppSelection | null = useWatch({ control, name: field });
  const apps = useAppSelector(selectInstalledApps);
  const app = selection && findSelectedApp(apps, selection);
  const emptyLabel = t(
    field === 'app' ? 'shortcuts.fields.chooseApp' : 'shortcuts.fields.anyApp',
  );

  return (
    <>
      <ChoiceRow
        label={t(
          field === 'linkApp'
            ? 'shortcuts.fields.openWith'
            : 'shortcuts.fields.app',
        )}
        value={
          selection
            ? (app?.label ?? t('shortcuts.fields.missingApp'))
            : emptyLabel
        }
        trailing={
          app && <ShortcutIcon icon={createAppIcon(app.iconUri)} size={32} />
        }
        error={error}
        onPress={() => navigation.navigate('Apps', { field })}
      />
      {field !== 'linkApp' &&
        selection &&
        selection.userSerial === undefined && (
          <ChoiceRow
            label={t('shortcuts.fields.activity')}
            value={
              selection.className === undefined
                ? getDefaultActivityLabel(field)
                : getShortClassName(selection.className)
            }
            onPress={() =>
              navigation.navigate('Activities', {
                field,
                packageName: selection.packageName,
              })
            }
          />
        )}
    </>
  );
}
