import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import { toHomeScreenShortcut } from '../../../launch/home-screen-shortcut';
import type { Shortcut } from '../../../model/shortcut';
import { summarizeUsage } from '../../../search';
import {
  useAppDispatch,
  useAppSelector,
  useServices,
} from '../../../store/hooks';
import {
  pinChanged,
  visibilityChanged,
} from '../../../store/search/customizations-slice';
import { selectPinnedIds } from '../../../store/search/ranking-selectors';
import { usageReset, usageRestored } from '../../../store/search/usage-slice';
import { useDeleteShortcut } from './useDeleteShortcut';

export interface SheetEntry {
  icon: LucideIcon;
  label: string;
  detail?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

/** What the long-press sheet can do to a shortcut within Keyhop. */
export function useSheetActions(shortcut: Shortcut): SheetEntry[] {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const handleDelete = useDeleteShortcut(shortcut);
  const { homeScreen } = useServices();
  const pinnedIds = useAppSelector(selectPinnedIds);
  const usage = useAppSelector(state => state.usage);

  const { id, title, source } = shortcut;
  const isPinned = pinnedIds.has(id);
  const isUserMade = source === 'custom' || source === 'widget';

  function offerUndo(message: string, undo: () => void): void {
    showToast({ message, action: { label: t('common.undo'), onPress: undo } });
  }

  function handleAddToHome(): void {
    homeScreen
      .requestPinShortcut(toHomeScreenShortcut(shortcut))
      .catch(() => showToast({ message: t('search.sheet.addToHomeFailed') }));
  }

  function handleResetRanking(): void {
    dispatch(usageReset(id));
    offerUndo(t('search.sheet.rankingReset', { title }), () =>
      dispatch(usageRestored({ id, usage })),
    );
  }

  function handleHide(): void {
    dispatch(visibilityChanged({ id, isHidden: true }));
    offerUndo(t('search.sheet.hidden', { title }), () =>
      dispatch(visibilityChanged({ id, isHidden: false })),
    );
  }

  const entries: (SheetEntry | false)[] = [
    {
      icon: isPinned ? PinOff : Pin,
      label: t(isPinned ? 'search.sheet.unpin' : 'search.sheet.pin'),
      onPress: () => dispatch(pinChanged({ id, isPinned: !isPinned })),
    },
    isPinned &&
      pinnedIds.size > 1 && {
        icon: ArrowUpDown,
        label: t('search.sheet.arrangePins'),
        onPress: () => navigation.navigate('PinnedItems'),
      },
    {
      icon: Pencil,
      label: t(isUserMade ? 'search.sheet.edit' : 'search.sheet.editName'),
      onPress: () => navigation.navigate('ShortcutEditor', { shortcutId: id }),
    },
    {
      icon: Smartphone,
      label: t('search.sheet.addToHome'),
      onPress: handleAddToHome,
    },
    summarizeUsage(usage, id) !== undefined && {
      icon: RotateCcw,
      label: t('search.sheet.resetRanking'),
      onPress: handleResetRanking,
    },
    { icon: EyeOff, label: t('search.sheet.hide'), onPress: handleHide },
    (isUserMade || source === 'recent_search') && {
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];
  return entries.filter(entry => entry !== false);
}
