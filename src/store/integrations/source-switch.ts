import type { SourceId } from '../../model/source';
import { settingsChanged } from '../settings-slice';
import type { AppThunk } from '../types';

export function sourceSwitched({
  source,
  isOn,
}: {
  source: SourceId;
  isOn: boolean;
}): AppThunk {
  return (dispatch, getState) => {
    const others = getState().settings.disabledSources.filter(
      id => id !== source,
    );
    const disabledSources = isOn ? others : [...others, source];
    dispatch(settingsChanged({ disabledSources }));
  };
}
