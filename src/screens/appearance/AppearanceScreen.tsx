import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/ToastProvider';
import { t } from '../../i18n';
import { DEFAULT_THEME, themeSchema } from '../../model/theme';
import { useIsKeyboardShown } from '../../navigation/KeyboardInset';
import { themeChanged } from '../../store/appearance/appearance-slices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { ThemePreview } from './components/ThemePreview';
import { ColorSection } from './sections/ColorSection';
import { LayoutSection } from './sections/LayoutSection';
import { ResultsSection } from './sections/ResultsSection';

/** Below this window height, in dp, a fixed preview would leave too little for the controls. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 720;

export function AppearanceScreen(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const theme = useAppSelector(state => state.theme);
  const isPreviewFixed =
    useWindowDimensions().height >= MIN_HEIGHT_FOR_FIXED_PREVIEW;
  const isKeyboardShown = useIsKeyboardShown();
  const isDefault = themeSchema
    .keyof()
    .options.every(name => theme[name] === DEFAULT_THEME[name]);

  function handleReset(): void {
    dispatch(themeChanged(DEFAULT_THEME));
    showToast({
      message: t('appearance.resetDone'),
      action: {
        label: t('common.undo'),
        onPress: () => dispatch(themeChanged(theme)),
      },
    });
  }

  return (
    <Screen title={t('appearance.title')} isScrollable={false}>
      <View className="flex-1 pt-1">
        {isPreviewFixed && !isKeyboardShown && (
          <View className="px-3 pb-3">
            <ThemePreview />
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName="gap-3 px-3 pb-6"
        >
          {!isPreviewFixed && <ThemePreview />}
          <ColorSection />
          <LayoutSection />
          <ResultsSection />
          <Button
            variant="outlined"
            icon={RotateCcw}
            label={t('appearance.reset')}
            isDisabled={isDefault}
            onPress={handleReset}
          />
        </ScrollView>
      </View>
    </Screen>
  );
}
