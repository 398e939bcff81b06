import React from 'react';
import { View } from 'react-native';
import { countContents } from '../../../backup/count-contents';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { t } from '../../../i18n';
import type { PickedBackup } from '../../../store/backup/restore-backup';
import { useAppSelector, useServices } from '../../../store/hooks';
import { useDateTimeFormat } from '../useDateTimeFormat';
import { ContentList } from './ContentList';

interface RestoreSheetProps extends PickedBackup {
  isRestoring: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Shows what a file holds and what restoring it does, and asks. */
export function RestoreSheet({
  fileName,
  backup,
  isRestoring,
  onConfirm,
  onClose,
}: RestoreSheetProps): React.JSX.Element {
  const formatDateTime = useDateTimeFormat();
  const { isBeta } = useServices().deviceInfo;
  const settings = useAppSelector(state => state.settings);
  const isKeptOff = (name: 'suggestionsOn' | 'crashReports'): boolean =>
    backup.settings[name] && !settings[name];
  const effects = [
    t('backup.review.effect'),
    isKeptOff('suggestionsOn') && t('backup.review.suggestionsStayOff'),
    isBeta &&
      isKeptOff('crashReports') &&
      t('backup.review.crashReportsStayOff'),
  ];

  const header = (
    <View className="flex-1 gap-0.5">
      <AppText role="heading" variant="heading">
        {t('backup.review.title')}
      </AppText>
      <AppText variant="caption" color="muted" numberOfLines={1}>
        {fileName}
      </AppText>
      <AppText variant="caption" color="muted">
        {t('backup.review.savedAt', {
          date: formatDateTime(backup.exportedAt),
        })}
      </AppText>
    </View>
  );

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('common.cancel')}
        isDisabled={isRestoring}
        className="flex-1"
        onPress={onClose}
      />
      <Button
        label={t('backup.restore')}
        isBusy={isRestoring}
        className="flex-1"
        onPress={onConfirm}
      />
    </>
  );

  return (
    <Sheet
      label={t('backup.review.title')}
      header={header}
      footer={footer}
      onClose={onClose}
    >
      <AppText variant="caption" className="px-4 pt-1.5">
        {effects.filter(Boolean).join(' ')}
      </AppText>
      <ContentList counts={countContents(backup)} />
    </Sheet>
  );
}
