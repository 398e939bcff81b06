import React from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { EntryPoints } from '../components/EntryPoints';
import { LauncherGuide } from '../components/LauncherGuide';
import { StepFrame } from '../components/StepFrame';
import { StepHeading } from '../components/StepIntroduction';
import type { StepProps } from '../steps';

export function LauncherStep({ onNext }: StepProps): React.JSX.Element {
  return (
    <StepFrame
      step="launcher"
      footer={
        <Button label={t('onboarding.launcher.finish')} onPress={onNext} />
      }
    >
      <StepHeading step="launcher" />
      <LauncherGuide />
      <EntryPoints />
    </StepFrame>
  );
}
