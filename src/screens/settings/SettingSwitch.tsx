import React from 'react';
import { SwitchRow } from '../../components/ListRow';
import type { Settings } from '../../model/settings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings-slice';

type BooleanSettingName = {
  [Name in keyof Settings]: Settings[Name] extends boolean ? Name : never;
}[keyof Settings];

interface SettingSwitchProps {
  name: BooleanSettingName;
  title: string;
  subtitle?: string;
}

export function SettingSwitch({
  name,
  ...rowProps
}: SettingSwitchProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector(state => state.settings[name]);
  return (
    <SwitchRow
      {...rowProps}
      isOn={isOn}
      onChange={value => dispatch(settingsChanged({ [name]: value }))}
    />
  );
}
