import Lock from 'lucide-react-native/icons/lock';
import React from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { SearchIllustration } from '../../../components/SearchIllustration';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { createExample } from '../examples';
import type { IllustratedStepName, StepName } from '../steps';

/** Below this height, in dp at font scale 1, the picture would push the explanation off screen. */
const ILLUSTRATION_MIN_HEIGHT = 620;

interface StepHeadingProps {
  step: StepName;
}

export function StepHeading({ step }: StepHeadingProps): React.JSX.Element {
  return (
    <View className="gap-2 px-3 py-2">
      <AppText role="heading" variant="display" className="text-center">
        {t(`onboarding.${step}.title`)}
      </AppText>
      <AppText color="muted" className="px-4 text-center">
        {t(`onboarding.${step}.message`)}
      </AppText>
    </View>
  );
}

interface StepIntroductionProps {
  step: IllustratedStepName;
}

/** A step's picture, explanation and privacy note. */
export function StepIntroduction({
  step,
}: StepIntroductionProps): React.JSX.Element {
  const { colors, fontScale } = useTheme();
  const window = useWindowDimensions();
  const scaledHeight = window.height / (fontScale * window.fontScale);
  const example = createExample(step);
  const label = t('onboarding.illustration', {
    query: example.query,
    title: example.rows[0].shortcut.title,
  });
  // Centring would move the picture whenever a step's footer changes height.
  const paddingTop = Math.max(scaledHeight - ILLUSTRATION_MIN_HEIGHT, 0) / 4;
  return (
    <View className="gap-3" style={{ paddingTop }}>
      {scaledHeight >= ILLUSTRATION_MIN_HEIGHT && (
        <SearchIllustration label={label} {...example} />
      )}
      <StepHeading step={step} />
      <View className="flex-row items-center justify-center gap-1.5 px-3">
        <Lock size={14} color={colors.muted} />
        <AppText variant="caption" color="muted" className="shrink">
          {t(`onboarding.${step}.note`)}
        </AppText>
      </View>
    </View>
  );
}
