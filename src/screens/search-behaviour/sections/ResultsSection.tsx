import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { NavigationRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Slider } from '../../../components/Slider';
import { t } from '../../../i18n';
import { RESULT_LIMIT_RANGE } from '../../../model/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useSearchIndex } from '../../../store/search/useSearchIndex';
import { settingsChanged } from '../../../store/settings-slice';

const POSITION_SETTINGS = ['inputPosition', 'overlayInputPosition'] as const;
const POSITIONS = ['top', 'bottom'] as const;

export function ResultsSection(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const settings = useAppSelector(state => state.settings);
  const hiddenCount = useSearchIndex().listHidden().length;

  return (
    <Section title={t('settings.behaviour.results')}>
      <Slider
        label={t('settings.behaviour.resultLimit')}
        value={settings.resultLimit}
        valueText={String(settings.resultLimit)}
        range={RESULT_LIMIT_RANGE}
        step={5}
        onChange={resultLimit => dispatch(settingsChanged({ resultLimit }))}
      />
      {POSITION_SETTINGS.map(name => (
        <SegmentedControl
          key={name}
          label={t(`settings.behaviour.${name}`)}
          options={POSITIONS.map(value => ({
            value,
            label: t(`settings.behaviour.${value}`),
          }))}
          value={settings[name]}
          onChange={value => dispatch(settingsChanged({ [name]: value }))}
        />
      ))}
      <NavigationRow
        title={t('settings.hidden.title')}
        subtitle={t('common.itemCount', { count: hiddenCount })}
        onPress={() => navigation.navigate('HiddenItems')}
      />
    </Section>
  );
}
