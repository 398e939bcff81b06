import React from 'react';
import { Screen } from '../../components/Screen';

export function OnboardingScreen(): React.JSX.Element {
  return <Screen title="Onboarding">{null}</Screen>;
}
