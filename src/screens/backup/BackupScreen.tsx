import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import React from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { countContents } from '../../backup/count-contents';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { selectUserData } from '../../store/backup/user-data';
import { useAppSelector } from '../../store/hooks';
import { ContentList } from './components/ContentList';
import { LastBackupRow } from './components/LastBackupRow';
import { RestoreSheet } from './components/RestoreSheet';
import { UnmatchedBanner } from './components/UnmatchedBanner';
import { useBackupFlow } from './useBackupFlow';

export function BackupScreen(): React.JSX.Element {
  const flow = useBackupFlow();
  const { runningOperation, notice, pickedBackup } = flow;
  const counts = useAppSelector(
    state => countContents(selectUserData(state)),
    shallowEqual,
  );

  return (
    <Screen title={t('backup.title')}>
      {notice && (
        <Banner
          icon={notice.isSuccess ? CircleCheck : CircleAlert}
          tint={notice.isSuccess ? 'green' : 'red'}
          title={notice.title}
          message={notice.message}
        />
      )}
      <UnmatchedBanner />
      <Section>
        <LastBackupRow />
        <View className="gap-2 px-3.5 pb-3.5 pt-1">
          <Button
            icon={Download}
            label={t('backup.export')}
            isBusy={runningOperation === 'export'}
            isDisabled={runningOperation === 'pick'}
            onPress={flow.startExport}
          />
          <Button
            variant="secondary"
            icon={ArchiveRestore}
            label={t('backup.pick')}
            isBusy={runningOperation === 'pick'}
            isDisabled={runningOperation === 'export'}
            onPress={flow.startPick}
          />
        </View>
      </Section>
      <Section title={t('backup.contentsHeading')} footer={t('backup.privacy')}>
        <ContentList counts={counts} />
      </Section>
      {pickedBackup && (
        <RestoreSheet
          {...pickedBackup}
          isRestoring={runningOperation === 'restore'}
          onConfirm={() => flow.confirmRestore(pickedBackup.backup)}
          onClose={flow.cancelRestore}
        />
      )}
    </Screen>
  );
}
