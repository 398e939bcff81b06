import React from 'react';
import { SwitchRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { OVERLAY_OPACITY_RANGE } from '../../../model/theme';
import { themeChanged } from '../../../store/appearance/appearance-slices';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { PercentageSlider } from '../components/PercentageSlider';

const SWITCH_NAMES = ['showSourceTags', 'showActionButtons'] as const;

export function ResultsSection(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const theme = useAppSelector(state => state.theme);
  return (
    <Section>
      <PercentageSlider
        label={t('appearance.overlayOpacity')}
        value={theme.overlayOpacity}
        range={OVERLAY_OPACITY_RANGE}
        onChange={overlayOpacity => dispatch(themeChanged({ overlayOpacity }))}
      />
      {SWITCH_NAMES.map(name => (
        <SwitchRow
          key={name}
          title={t(`appearance.${name}`)}
          subtitle={t(`appearance.${name}Hint`)}
          isOn={theme[name]}
          onChange={isOn => dispatch(themeChanged({ [name]: isOn }))}
        />
      ))}
    </Section>
  );
}
