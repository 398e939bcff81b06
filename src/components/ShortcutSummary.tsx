import React, { memo } from 'react';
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

const SOURCE_TAGS = t('common.sourceTags', { returnObjects: true });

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

interface SourceTagProps extends Pick<Shortcut, 'source' | 'tag'> {
  /** On a tinted row, the tag and the icon tile take the card's colour. */
  isOnTint?: boolean;
}

const SourceTag = memo(function SourceTagContent({
  source,
  tag,
  isOnTint,
}: SourceTagProps): React.JSX.Element {
  return (
    <AppText
      variant="tag"
      color="muted"
      numberOfLines={1}
      className={`rounded-tag px-1.5 ${isOnTint ? 'bg-card' : 'bg-control'}`}
    >
      {tag ?? SOURCE_TAGS[source]}
    </AppText>
  );
});

interface DetailLineProps extends SourceTagProps, Pick<Shortcut, 'subtitle'> {
  subtitleLineCount?: number;
  /** Leaves out a tag that would only repeat the heading above the row. */
  isSourceKnown?: boolean;
}

const DetailLine = memo(function DetailLineContent({
  source,
  tag,
  subtitle,
  subtitleLineCount = 1,
  isSourceKnown = false,
  isOnTint,
}: DetailLineProps): React.JSX.Element {
  const { showSourceTags } = useTheme();
  const isTagShown = showSourceTags && (tag !== undefined || !isSourceKnown);
  return (
    <View className="flex-row items-center gap-1.5 overflow-hidden">
      {isTagShown && (
        <SourceTag source={source} tag={tag} isOnTint={isOnTint} />
      )}
      {subtitle !== undefined && (
        <AppText
          variant="caption"
          color="muted"
          numberOfLines={subtitleLineCount}
          className="flex-1"
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
});

export interface ShortcutSummaryProps extends Pick<
  DetailLineProps,
  'subtitleLineCount' | 'isSourceKnown' | 'isOnTint'
> {
  shortcut: ShortcutAppearance;
  highlights?: Highlights;
}

/** A shortcut's icon, title, source tag and subtitle, for a row to lay out. */
export const ShortcutSummary = memo(function ShortcutSummaryContent({
  shortcut: { icon, title, source, tag, subtitle },
  highlights = [],
  ...detailOptions
}: ShortcutSummaryProps): React.JSX.Element {
  return (
    <>
      <ShortcutIcon icon={icon} isOnTint={detailOptions.isOnTint} />
      <View className="flex-1">
        <AppText testID="shortcut-title" variant="title" numberOfLines={1}>
          {renderTitle(title, highlights)}
        </AppText>
        <DetailLine
          source={source}
          tag={tag}
          subtitle={subtitle}
          {...detailOptions}
        />
      </View>
    </>
  );
});
