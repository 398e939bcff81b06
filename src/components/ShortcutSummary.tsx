import React from 'react';
import { Text, View } from 'react-native';
import { t } from '../i18n';
import type { Shortcut } from '../model/shortcut';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { ShortcutIcon } from './ShortcutIcon';

export type Highlights = readonly { start: number; end: number }[];

export type ShortcutAppearance = Pick<
  Shortcut,
  'source' | 'title' | 'subtitle' | 'tag' | 'icon'
>;

function renderTitle(title: string, highlights: Highlights): React.ReactNode[] {
  const parts: React.ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of highlights) {
    parts.push(
      title.slice(offset, start),
      <Text key={parts.length} className="text-primary">
        {title.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  return [...parts, title.slice(offset)];
}

interface ShortcutSummaryProps {
  shortcut: ShortcutAppearance;
  highlights?: Highlights;
  subtitleLineCount?: number;
}

/** A shortcut's icon, title, source tag and subtitle, for a row to lay out. */
export function ShortcutSummary({
  shortcut,
  highlights = [],
  subtitleLineCount = 1,
}: ShortcutSummaryProps): React.JSX.Element {
  const { showSourceTags } = useTheme();
  return (
    <>
      <ShortcutIcon icon={shortcut.icon} />
      <View className="flex-1">
        <AppText testID="shortcut-title" variant="title" numberOfLines={1}>
          {renderTitle(shortcut.title, highlights)}
        </AppText>
        <View className="flex-row items-center gap-1.5 overflow-hidden">
          {showSourceTags && (
            <View className="max-w-full rounded-tag bg-control px-1.5">
              <AppText variant="tag" color="muted" numberOfLines={1}>
                {shortcut.tag ?? t(`common.sourceTags.${shortcut.source}`)}
              </AppText>
            </View>
          )}
          {shortcut.subtitle !== undefined && (
            <AppText
              variant="caption"
              color="muted"
              numberOfLines={subtitleLineCount}
              className="flex-1"
            >
              {shortcut.subtitle}
            </AppText>
          )}
        </View>
      </View>
    </>
  );
}
