import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { useDateTimeFormat } from '../useDateTimeFormat';

export function LastBackupRow(): React.JSX.Element {
  const formatDateTime = useDateTimeFormat();
  const lastExportAt = useAppSelector(
    state => state.backupHistory.lastExportAt,
  );
  return (
    <View className="py-1.5">
      {lastExportAt === null ? (
        <ListRow
          leading={<IconTile icon={Archive} />}
          title={t('backup.noBackup')}
          subtitle={t('backup.noBackupHint')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon={ShieldCheck} tint="green" />}
          title={t('backup.lastBackup')}
          subtitle={formatDateTime(lastExportAt)}
        />
      )}
    </View>
  );
}
