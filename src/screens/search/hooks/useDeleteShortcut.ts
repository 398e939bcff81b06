import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import { useAppDispatch } from '../../../store/hooks';
import { deleteShortcut } from '../../../store/search/delete-shortcut';

/** Returns the function that deletes `shortcut` and offers Undo. */
export function useDeleteShortcut({ id, title }: Shortcut): () => void {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return () => {
    const undoDeletion = dispatch(deleteShortcut(id));
    showToast({
      message: t('search.sheet.deleted', { title }),
      action: { label: t('common.undo'), onPress: undoDeletion },
    });
  };
}
