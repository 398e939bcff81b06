import React from 'react';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Slider } from '../../../components/Slider';
import { t } from '../../../i18n';
import { FONT_SCALE_RANGE, RADIUS_RANGE } from '../../../model/theme';
import { themeChanged } from '../../../store/appearance/appearance-slices';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { PercentageSlider } from '../components/PercentageSlider';

const DARK_MODES = ['system', 'off', 'on'] as const;
const DENSITIES = ['compact', 'normal'] as const;

export function LayoutSection(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.theme);
  return (
    <Section>
      <SegmentedControl
        label={t('appearance.darkMode')}
        options={DARK_MODES.map(value => ({
          value,
          label: t(`appearance.dark.${value}`),
        }))}
        value={theme.dark}
        onChange={dark => dispatch(themeChanged({ dark }))}
      />
      <Slider
        label={t('appearance.radius')}
        value={theme.radius}
        valueText={String(theme.radius)}
        range={RADIUS_RANGE}
        onChange={radius => dispatch(themeChanged({ radius }))}
      />
      <PercentageSlider
        label={t('appearance.fontScale')}
        value={theme.fontScale}
        range={FONT_SCALE_RANGE}
        onChange={fontScale => dispatch(themeChanged({ fontScale }))}
      />
      <SegmentedControl
        label={t('appearance.rowDensity')}
        options={DENSITIES.map(value => ({
          value,
          label: t(`appearance.density.${value}`),
        }))}
        value={theme.density}
        onChange={density => dispatch(themeChanged({ density }))}
      />
    </Section>
  );
}
