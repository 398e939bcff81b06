import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Touchable } from '../../../components/Touchable';
import { BLANK_FORM_VALUES } from '../../../custom-shortcuts/form-values';
import { t } from '../../../i18n';
import { useTheme } from '../../../theme/ThemeProvider';
import { useStepNavigation } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';

interface StartOptionProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
}

function StartOption({
  icon: Icon,
  label,
  onPress,
}: StartOptionProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Card className="flex-1">
      <Touchable
        onPress={onPress}
        className="min-h-14 grow flex-row items-center gap-2.5 py-2 pl-3.5 pr-2"
      >
        <Icon size={20} color={colors.primary} />
        <AppText variant="label" className="flex-1">
          {label}
        </AppText>
      </Touchable>
    </Card>
  );
}

/** The ways to begin a new shortcut without typing its target. */
export function StartOptions(): React.JSX.Element {
  const navigation = useStepNavigation();
  return (
    <View className="flex-row gap-3">
      <StartOption
        icon={Sparkles}
        label={t('shortcuts.editor.useTemplate')}
        onPress={() => navigation.navigate('Templates')}
      />
      <StartOption
        icon={AppWindow}
        label={t('shortcuts.editor.fromApp')}
        onPress={() => navigation.navigate('AppShortcuts')}
      />
    </View>
  );
}

/** Leaves a template or another app's shortcut for the plain form. */
export function StartFromScratchButton(): React.JSX.Element {
  const { setTarget, suggestTitle } = useShortcutForm();

  function handlePress(): void {
    setTarget({ targetType: BLANK_FORM_VALUES.targetType });
    suggestTitle('');
  }

  return (
    <Button
      variant="text"
      size="small"
      icon={Pencil}
      label={t('shortcuts.editor.fromScratch')}
      onPress={handlePress}
    />
  );
}
