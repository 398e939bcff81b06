import React from 'react';
import {
  type IllustrationRow,
  SearchIllustration,
} from '../../../components/SearchIllustration';
import type { Highlights } from '../../../components/ShortcutSummary';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { TINT_COLORS } from '../../../theme/palette';
import { useTheme } from '../../../theme/ThemeProvider';

function highlightInitials(title: string): Highlights {
  return [0, title.indexOf(' ') + 1].map(start => ({ start, end: start + 1 }));
}

const ARTIST_NAME = t('appearance.preview.artistName');
const CONTACT_NAME = t('appearance.preview.contactName');

const ROWS: IllustrationRow[] = [
  {
    shortcut: {
      source: 'integration',
      title: ARTIST_NAME,
      subtitle: t('appearance.preview.artist'),
      tag: t('appearance.preview.music'),
      icon: { type: 'glyph', glyph: 'music', tint: 'green' },
    },
    highlights: highlightInitials(ARTIST_NAME),
  },
  {
    shortcut: {
      source: 'contact',
      title: CONTACT_NAME,
      subtitle: t('appearance.preview.mobile'),
      icon: { type: 'avatar', name: CONTACT_NAME },
    },
    highlights: highlightInitials(CONTACT_NAME),
    buttonGlyphs: ['phone'],
  },
];

export function ThemePreview(): React.JSX.Element {
  const { overlayOpacity } = useTheme();
  const wallpaperColor = useAppSelector(state => state.wallpaper.color);
  return (
    <SearchIllustration
      label={t('appearance.preview.label')}
      query={t('appearance.preview.query')}
      rows={ROWS}
      gradient={[wallpaperColor ?? TINT_COLORS.blue, TINT_COLORS.violet]}
      backdropOpacity={overlayOpacity}
    />
  );
}
