import type { LucideIcon } from 'lucide-react-native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import Settings from 'lucide-react-native/icons/settings';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Zap from 'lucide-react-native/icons/zap';
import React from 'react';
import { View } from 'react-native';
import type { ContentCounts } from '../../../backup/count-contents';
import { AppText } from '../../../components/AppText';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';

const COUNTED_ROWS: [keyof ContentCounts, LucideIcon][] = [
  ['shortcuts', Zap],
  ['pinned', Pin],
  ['hidden', EyeOff],
  ['edited', Pencil],
  ['providers', Globe],
  ['imported', MapPin],
  ['learned', TrendingUp],
];

interface ContentRowProps {
  icon: LucideIcon;
  label: string;
  value: string;
}

function ContentRow({
  icon: Icon,
  label,
  value,
}: ContentRowProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <View accessible className="flex-row items-center gap-3.5 px-4 py-2">
      <Icon size={20} color={colors.primary} />
      <AppText className="flex-1">{label}</AppText>
      <AppText color="muted">{value}</AppText>
    </View>
  );
}

interface ContentListProps {
  counts: ContentCounts;
}

export function ContentList({ counts }: ContentListProps): React.JSX.Element {
  return (
    <View className="py-2">
      {COUNTED_ROWS.map(([name, icon]) => (
        <ContentRow
          key={name}
          icon={icon}
          label={t(`backup.contents.${name}`)}
          value={t('backup.count', { count: counts[name] })}
        />
      ))}
      <ContentRow
        icon={Settings}
        label={t('backup.contents.settings')}
        value={t('backup.included')}
      />
    </View>
  );
}
