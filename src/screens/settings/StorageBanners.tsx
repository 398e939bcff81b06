import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import React from 'react';
import { Banner } from '../../components/Banner';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { t } from '../../i18n';
import {
  useAppDispatch,
  useAppSelector,
  useEnvironment,
} from '../../store/hooks';
import {
  type DamagedRow,
  damagedRowsDeleted,
} from '../../store/persistence/storage-slices';
import { PERSISTED_SLICE_NAMES } from '../../store/root-reducer';

/** A row's key is `<prefix>:<slice name>`. */
function formatDataNames(rows: readonly DamagedRow[]): string {
  const names = rows.map(({ key }) => {
    const sliceName = PERSISTED_SLICE_NAMES.find(name =>
      key.endsWith(`:${name}`),
    );
    return t(`common.storage.dataNames.${sliceName ?? 'other'}`);
  });
  return [...new Set(names)].join('; ');
}

/** Tells the user about stored data that could not be read or written. */
export function StorageBanners(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const { services, saveState, retryReads } = useEnvironment();
  const damagedRows = useAppSelector(state => state.damagedData.rows);
  const status = useAppSelector(state => state.storageStatus);

  async function handleSaveCopy(): Promise<void> {
    try {
      const isSaved = await services.documents.saveDocument(
        'keyhop-damaged-data.json',
        'application/json',
        JSON.stringify(damagedRows),
      );
      if (isSaved) {
        showToast({ message: t('common.storage.copySaved') });
      }
    } catch {
      showToast({ message: t('common.storage.copyFailed') });
    }
  }

  async function handleDeleteCopy(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('common.storage.deleteTitle'),
      message: t('common.storage.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(damagedRowsDeleted());
    }
  }

  return (
    <>
      {status.hasReadFailure && (
        <Banner
          icon={TriangleAlert}
          tint="red"
          title={t('common.storage.readFailedTitle')}
          message={t('common.storage.readFailedMessage')}
          actions={[{ label: t('common.retry'), onPress: retryReads }]}
        />
      )}
      {status.hasWriteFailure && (
        <Banner
          icon={HardDrive}
          tint="red"
          title={t('common.storage.writeFailedTitle')}
          message={t('common.storage.writeFailedMessage')}
          actions={[{ label: t('common.retry'), onPress: saveState }]}
        />
      )}
      {damagedRows.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tint="amber"
          title={t('common.storage.damagedTitle')}
          message={t('common.storage.damagedMessage', {
            names: formatDataNames(damagedRows),
          })}
          actions={[
            {
              label: t('common.storage.deleteCopy'),
              isDestructive: true,
              onPress: handleDeleteCopy,
            },
            { label: t('common.storage.saveCopy'), onPress: handleSaveCopy },
          ]}
        />
      )}
    </>
  );
}
