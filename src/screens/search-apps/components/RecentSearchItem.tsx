import dayjs from 'dayjs';
import Pin from 'lucide-react-native/icons/pin';
import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ShortcutSummary } from '../../../components/ShortcutSummary';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import { useAppDispatch, useServices } from '../../../store/hooks';
import { pinChanged } from '../../../store/search/customizations-slice';
import { launch } from '../../../store/search/launch';
import { useDeleteShortcut } from '../../search/hooks/useDeleteShortcut';
import { useLaunch } from '../../search/hooks/useLaunch';

interface RecentSearchItemProps {
  shortcut: Shortcut;
}

export function RecentSearchItem({
  shortcut,
}: RecentSearchItemProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const { clock } = useServices();
  const handleDelete = useDeleteShortcut(shortcut);
  const runLaunch = useLaunch();
  const { id, title, target, expiresAt } = shortcut;
  const isPinned = expiresAt === undefined;
  const retention = isPinned
    ? t('appSearch.recent.pinned')
    : t('appSearch.recent.daysLeft', {
        count: Math.ceil(dayjs(expiresAt).diff(clock.now(), 'hour', true) / 24),
      });

  return (
    <View className="flex-row items-center pr-1">
      <Touchable
        onPress={() => runLaunch(launch({ target, choice: { id, query: '' } }))}
        className="min-h-row flex-1 flex-row items-center gap-3 py-1.5 pl-3.5"
      >
        <ShortcutSummary
          shortcut={{
            ...shortcut,
            tag: shortcut.subtitle,
            subtitle: retention,
          }}
        />
      </Touchable>
      <IconButton
        icon={Pin}
        variant={isPinned ? 'tonal' : 'muted'}
        label={t(`appSearch.recent.${isPinned ? 'unpin' : 'pin'}`, { title })}
        onPress={() => dispatch(pinChanged({ id, isPinned: !isPinned }))}
      />
      <IconButton
        icon={Trash}
        variant="muted"
        label={t('appSearch.recent.delete', { title })}
        onPress={handleDelete}
      />
    </View>
  );
}
