import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';

export function BackupRow(): React.JSX.Element {
  const navigation = useNavigation();
  const lastExportAt = useAppSelector(
    state => state.backupHistory.lastExportAt,
  );
  return (
    <NavigationRow
      leading={<IconTile icon={ArchiveRestore} tint="green" />}
      title={t('backup.title')}
      subtitle={
        lastExportAt === null
          ? t('backup.noBackup')
          : t('backup.lastBackupDate', {
              date: dayjs(lastExportAt).format(t('backup.dateFormat')),
            })
      }
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
