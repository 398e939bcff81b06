import React from 'react';
import { ScreenFrame } from '../../components/Screen';
import { SearchPanel } from './components/SearchPanel';

export function SearchScreen(): React.JSX.Element {
  return (
    <ScreenFrame isTab>
      <SearchPanel isOverlay={false} />
    </ScreenFrame>
  );
}
