import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import React from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useAppDispatch } from '../../store/hooks';
import { onboardingCompleted } from '../../store/onboarding-slice';
import { LauncherStep } from './sections/LauncherStep';
import { PermissionStep } from './sections/PermissionStep';
import { SuggestionsStep } from './sections/SuggestionsStep';
import { WelcomeStep } from './sections/WelcomeStep';
import { STEP_NAMES, type StepName } from './steps';

const Stack = createNativeStackNavigator<Record<StepName, undefined>>();

function renderStep(name: StepName, onNext: () => void): React.JSX.Element {
  switch (name) {
    case 'welcome':
      return <WelcomeStep onNext={onNext} />;
    case 'suggestions':
      return <SuggestionsStep onNext={onNext} />;
    case 'launcher':
      return <LauncherStep onNext={onNext} />;
    default:
      return <PermissionStep permission={name} onNext={onNext} />;
  }
}

/** Each step is a screen of a nested stack, so that Back returns to the previous one. */
export function OnboardingScreen(): React.JSX.Element {
  const rootNavigation = useNavigation();
  const dispatch = useAppDispatch();
  const isMotionReduced = useReducedMotion();

  function handleFinish(): void {
    dispatch(onboardingCompleted());
    rootNavigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'slide_from_right',
      }}
    >
      {STEP_NAMES.map((name, index) => (
        <Stack.Screen key={name} name={name}>
          {({ navigation }) =>
            renderStep(
              name,
              index === STEP_NAMES.length - 1
                ? handleFinish
                : () => navigation.navigate(STEP_NAMES[index + 1]),
            )
          }
        </Stack.Screen>
      ))}
    </Stack.Navigator>
  );
}
