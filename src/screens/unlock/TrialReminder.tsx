import { useNavigation } from '@react-navigation/native';
import React, { useCallback } from 'react';
import { Toast } from '../../components/Toast';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reminderSeen } from '../../store/license/license-slice';
import { useForegroundTimeout } from './useForegroundTimeout';

const REMINDER_DURATION_MS = 3000;

function ReminderToast(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const handleSeen = useCallback(() => dispatch(reminderSeen()), [dispatch]);
  useForegroundTimeout(REMINDER_DURATION_MS, handleSeen);

  return (
    <Toast
      message={t('unlock.reminder')}
      action={{
        label: t('unlock.title'),
        onPress: () => navigation.navigate('Unlock'),
      }}
      onDismiss={handleSeen}
    />
  );
}

/** The launched app covers the reminder, so it stays due until it has been on screen. */
export function TrialReminder(): React.JSX.Element | null {
  const dueAt = useAppSelector(state => state.license.reminderDueAt);
  return dueAt === null ? null : <ReminderToast key={dueAt} />;
}
