import React, { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceChip } from '../../../components/Chip';
import { Section, SectionHeading } from '../../../components/Section';
import { t } from '../../../i18n';
import { useServices } from '../../../store/hooks';
import { identifyLauncher, LAUNCHER_IDS, type LauncherId } from '../launchers';

function useCurrentLauncher(): LauncherId {
  const { apps } = useServices();
  const [packageName, setPackageName] = useState<string | null>(null);
  useEffect(() => {
    apps.getHomePackageName().then(setPackageName, () => setPackageName(null));
  }, [apps]);
  return identifyLauncher(packageName);
}

/** The choice of launcher, which starts at the current one, and its set-up steps. */
export function LauncherGuide(): React.JSX.Element {
  const currentId = useCurrentLauncher();
  const [chosenId, setChosenId] = useState<LauncherId>();
  const selectedId = chosenId ?? currentId;
  const name = t(`onboarding.launcher.names.${selectedId}`);
  const steps = t(`onboarding.launcher.steps.${selectedId}`, {
    returnObjects: true,
  });

  return (
    <>
      <View>
        <SectionHeading title={t('onboarding.launcher.choice')} />
        <View
          role="radiogroup"
          aria-label={t('onboarding.launcher.choice')}
          className="flex-row flex-wrap gap-x-2"
        >
          {LAUNCHER_IDS.map(id => (
            <ChoiceChip
              key={id}
              label={t(`onboarding.launcher.names.${id}`)}
              isSelected={id === selectedId}
              onSelect={() => setChosenId(id)}
            />
          ))}
        </View>
      </View>
      <Section
        title={
          selectedId === 'other'
            ? t('onboarding.launcher.otherStepsTitle')
            : t('onboarding.launcher.stepsTitle', { name })
        }
      >
        <View aria-live="polite" className="gap-3 p-3.5">
          {steps.map((step, index) => (
            <View key={step} className="flex-row items-center gap-3">
              <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-primary-soft">
                <AppText variant="label" color="primary">
                  {index + 1}
                </AppText>
              </View>
              <AppText className="flex-1">{step}</AppText>
            </View>
          ))}
        </View>
      </Section>
    </>
  );
}
