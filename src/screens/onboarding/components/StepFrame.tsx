import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import React from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { ScreenBody, ScreenFrame } from '../../../components/Screen';
import { t } from '../../../i18n';
import { STEP_NAMES, type StepName } from '../steps';

/** The welcome is not counted as a step. */
const COUNTED_STEPS = STEP_NAMES.slice(1);

interface StepHeaderProps {
  position: number;
  onSkip?: () => void;
}

function StepHeader({ position, onSkip }: StepHeaderProps): React.JSX.Element {
  const navigation = useNavigation();
  const total = COUNTED_STEPS.length;
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1">
      <IconButton
        icon={ArrowLeft}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { position, total })}
        className="flex-1 flex-row gap-1.5 py-2"
      >
        {COUNTED_STEPS.map((name, index) => (
          <View
            key={name}
            className={`h-1 max-w-7 flex-1 rounded-full ${index < position ? 'bg-primary' : 'bg-outline'}`}
          />
        ))}
      </View>
      {onSkip && (
        <Button
          variant="text"
          size="small"
          label={t('onboarding.skip')}
          onPress={onSkip}
        />
      )}
    </View>
  );
}

interface StepFrameProps {
  step: StepName;
  onSkip?: () => void;
  footer: React.ReactNode;
  children: React.ReactNode;
}

export function StepFrame({
  step,
  onSkip,
  footer,
  children,
}: StepFrameProps): React.JSX.Element {
  const position = STEP_NAMES.indexOf(step);
  return (
    <ScreenFrame>
      {position > 0 ? (
        <StepHeader position={position} onSkip={onSkip} />
      ) : (
        <View className="h-14" />
      )}
      <ScreenBody>
        <ScrollView
          tabIndex={0}
          contentContainerClassName="w-full max-w-xl gap-3 self-center px-3 py-2"
        >
          {children}
        </ScrollView>
      </ScreenBody>
      <View className="w-full max-w-xl gap-1 self-center px-4 py-3">
        {footer}
      </View>
    </ScreenFrame>
  );
}
