import React from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { StepFrame } from '../components/StepFrame';
import { StepIntroduction } from '../components/StepIntroduction';
import type { StepProps } from '../steps';

export function WelcomeStep({ onNext }: StepProps): React.JSX.Element {
  return (
    <StepFrame
      step="welcome"
      footer={
        <Button label={t('onboarding.welcome.action')} onPress={onNext} />
      }
    >
      <StepIntroduction step="welcome" />
    </StepFrame>
  );
}
