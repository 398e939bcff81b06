import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../i18n';
import { useConfirm } from './ConfirmProvider';

/**
 * Asks before a form with unsaved changes is left. Returns the function that
 * goes back without asking, for after a save or a delete.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isFinished = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isFinished.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isFinished.current = true;
    navigation.goBack();
  };
}
