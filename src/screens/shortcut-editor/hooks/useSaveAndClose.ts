import { useRef } from 'react';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import type { AppThunk } from '../../../store/types';

/** `saveThunk` resolves to whether the shortcut named `title` is on disk. */
type SaveAndClose = (
  saveThunk: AppThunk<Promise<boolean>>,
  title: string,
) => Promise<void>;

/** Reports the outcome of a save, and ignores another one unless the first failed. */
export function useSaveAndClose(closeEditor: () => void): SaveAndClose {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const hasStarted = useRef(false);

  return async (saveThunk, title) => {
    if (hasStarted.current) {
      return;
    }
    hasStarted.current = true;
    if (await dispatch(saveThunk)) {
      closeEditor();
      showToast({ message: t('shortcuts.editor.saved', { title }) });
    } else {
      hasStarted.current = false;
      showToast({ message: t('shortcuts.editor.saveFailed') });
    }
  };
}
