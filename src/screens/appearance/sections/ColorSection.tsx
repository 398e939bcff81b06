import React from 'react';
import { SwitchRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { themeChanged } from '../../../store/appearance/appearance-slices';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { AccentSwatches } from '../components/AccentSwatches';
import { HexField } from '../components/HexField';

export function ColorSection(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const { accent, useWallpaper } = useAppSelector(state => state.theme);
  const hasWallpaperColor = useAppSelector(
    state => state.wallpaper.color !== null,
  );

  function handleAccentChange(nextAccent: string): void {
    dispatch(themeChanged({ accent: nextAccent, useWallpaper: false }));
  }

  return (
    <Section>
      <SwitchRow
        title={t('appearance.wallpaper')}
        subtitle={t(
          useWallpaper && !hasWallpaperColor
            ? 'appearance.wallpaperUnavailable'
            : 'appearance.wallpaperHint',
        )}
        isOn={useWallpaper}
        onChange={isOn => dispatch(themeChanged({ useWallpaper: isOn }))}
      />
      <AccentSwatches
        accent={useWallpaper && hasWallpaperColor ? null : accent}
        onSelect={handleAccentChange}
      />
      <HexField accent={accent} onSubmit={handleAccentChange} />
    </Section>
  );
}
