import React from 'react';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { settingsChanged } from '../../../store/settings-slice';
import { StepFrame } from '../components/StepFrame';
import { StepIntroduction } from '../components/StepIntroduction';
import type { StepProps } from '../steps';

export function SuggestionsStep({ onNext }: StepProps): React.JSX.Element {
  const dispatch = useAppDispatch();

  function handleAnswer(suggestionsOn: boolean): void {
    dispatch(settingsChanged({ suggestionsOn, suggestionsAsked: true }));
    onNext();
  }

  const footer = (
    <>
      <Button
        label={t('onboarding.suggestions.action')}
        onPress={() => handleAnswer(true)}
      />
      <Button
        variant="text"
        label={t('onboarding.suggestions.decline')}
        onPress={() => handleAnswer(false)}
      />
    </>
  );

  return (
    <StepFrame step="suggestions" footer={footer}>
      <StepIntroduction step="suggestions" />
    </StepFrame>
  );
}
