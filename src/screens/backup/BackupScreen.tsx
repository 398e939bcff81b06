import React from 'react';
import { Screen } from '../../components/Screen';

export function BackupScreen(): React.JSX.Element {
  return <Screen title="Backup">{null}</Screen>;
}
