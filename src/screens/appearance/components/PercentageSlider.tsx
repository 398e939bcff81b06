import React from 'react';
import { Slider } from '../../../components/Slider';
import { t } from '../../../i18n';

const STEP_PERCENTAGE = 5;

function toPercentage(fraction: number): number {
  return Math.round(fraction * 100);
}

interface PercentageSliderProps {
  label: string;
  /** A fraction, as are the ends of `range`: 1 is 100%. */
  value: number;
  range: { min: number; max: number };
  onChange: (value: number) => void;
}

export function PercentageSlider({
  label,
  value,
  range,
  onChange,
}: PercentageSliderProps): React.JSX.Element {
  const percentage = toPercentage(value);
  return (
    <Slider
      label={label}
      value={percentage}
      valueText={t('appearance.percentage', { percentage })}
      range={{ min: toPercentage(range.min), max: toPercentage(range.max) }}
      step={STEP_PERCENTAGE}
      onChange={nextPercentage => onChange(nextPercentage / 100)}
    />
  );
}
