import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { StatusPill } from '../../../components/StatusPill';
import { t } from '../../../i18n';
import type { PermissionId } from '../../../services/permissions';
import { usePermission } from '../../sources/usePermission';
import { StepFrame } from '../components/StepFrame';
import { StepIntroduction } from '../components/StepIntroduction';
import type { StepName, StepProps } from '../steps';

interface PermissionStepProps extends StepProps {
  permission: PermissionId & StepName;
}

export function PermissionStep({
  permission,
  onNext,
}: PermissionStepProps): React.JSX.Element {
  const { isGranted, explanation, runNextStep } = usePermission(permission);
  const actionLabel = explanation
    ? t('sources.permission.openAppInfo')
    : t(`onboarding.${permission}.action`);

  const footer = (
    <>
      <View aria-live="polite" className="items-center pb-2">
        {isGranted && (
          <StatusPill color="success" label={t('onboarding.granted')} />
        )}
        {explanation !== undefined && (
          <View className="self-stretch rounded-card bg-warning-soft p-3">
            <AppText variant="caption" color="warning">
              {explanation}
            </AppText>
          </View>
        )}
      </View>
      <Button
        label={isGranted ? t('onboarding.continue') : actionLabel}
        onPress={isGranted ? onNext : runNextStep}
      />
    </>
  );

  return (
    <StepFrame
      step={permission}
      onSkip={isGranted ? undefined : onNext}
      footer={footer}
    >
      <StepIntroduction step={permission} />
    </StepFrame>
  );
}
