import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import React, { useState } from 'react';
import { useConfirm } from '../../../components/ConfirmProvider';
import { IconTile } from '../../../components/IconTile';
import { ListRow, NavigationRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import type { ImportType } from '../../../integrations/catalog';
import {
  MAX_ADDED_ITEM_COUNT,
  MAX_IMPORT_MEGABYTES,
} from '../../../integrations/imports/import-limits';
import type { IntegrationItem } from '../../../model/integration';
import { useAppDispatch, useEnvironment } from '../../../store/hooks';
import { addItems, importFile } from '../../../store/integrations/added-items';
import { ForumForm } from './ForumForm';
import { PlaceForm } from './PlaceForm';

const ENTRY_FORMS = { forums: ForumForm, places: PlaceForm };

function describeAddition(addedCount: number, skippedCount = 0): string {
  const added = t('integrations.add.added', { count: addedCount });
  return skippedCount === 0
    ? added
    : `${added} ${t('integrations.add.skipped', { count: skippedCount })}`;
}

interface AddItemsSectionProps {
  providerId: string;
  importType: ImportType;
  /** Hides the rows, but never an open form. */
  isCollapsed: boolean;
}

export function AddItemsSection({
  providerId,
  importType,
  isCollapsed,
}: AddItemsSectionProps): React.JSX.Element | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { saveState } = useEnvironment();
  const [isImporting, setIsImporting] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);
  const EntryForm = ENTRY_FORMS[importType];

  async function reportAddition(message: string): Promise<void> {
    const isSaved = await saveState();
    showToast({ message: isSaved ? message : t('integrations.add.notSaved') });
  }

  async function handleImport(): Promise<void> {
    setIsImporting(true);
    const outcome = await dispatch(importFile(providerId, importType));
    setIsImporting(false);
    if (outcome.type === 'imported') {
      const { addedCount, skippedCount } = outcome;
      await reportAddition(describeAddition(addedCount, skippedCount));
    } else if (outcome.type === 'failed') {
      const shouldRetry = await confirm({
        title: t('integrations.add.failedTitle'),
        message: t(`integrations.add.failures.${outcome.failure}`, {
          megabytes: MAX_IMPORT_MEGABYTES,
          maxCount: MAX_ADDED_ITEM_COUNT,
        }),
        confirmLabel: t('integrations.add.chooseAnother'),
        cancelLabel: t('common.close'),
      });
      if (shouldRetry) {
        await handleImport();
      }
    }
  }

  function handleSubmit(items: IntegrationItem[]): void {
    const addedCount = dispatch(addItems(providerId, items));
    void reportAddition(describeAddition(addedCount));
    setIsFormOpen(false);
  }

  if (isCollapsed && !isFormOpen) {
    return null;
  }
  const importRow = {
    leading: <IconTile icon={FileUp} />,
    title: t(`integrations.${importType}.importTitle`),
  };

  return (
    <Section title={t('integrations.add.title')}>
      {isFormOpen ? (
        <EntryForm
          onSubmit={handleSubmit}
          onCancel={() => setIsFormOpen(false)}
        />
      ) : (
        <>
          {isImporting ? (
            <ListRow {...importRow} subtitle={t('integrations.add.reading')} />
          ) : (
            <NavigationRow
              {...importRow}
              subtitle={t(`integrations.${importType}.importHint`)}
              onPress={handleImport}
            />
          )}
          <NavigationRow
            leading={<IconTile icon={Plus} />}
            title={t(`integrations.${importType}.entryTitle`)}
            subtitle={t(`integrations.${importType}.entryHint`)}
            onPress={() => setIsFormOpen(true)}
          />
        </>
      )}
    </Section>
  );
}
