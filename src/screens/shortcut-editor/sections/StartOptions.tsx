import AppWindow from 'lucide-react-native/icons/app-window';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { BLANK_FORM_VALUES } from '../../../custom-shortcuts/form-values';
import { t } from '../../../i18n';
import { useStepNavigation } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';

interface StartOptionsProps {
  /** Whether a template or another app supplies the target. */
  isGuided: boolean;
}

/** The other ways to begin a new shortcut. */
export function StartOptions({
  isGuided,
}: StartOptionsProps): React.JSX.Element {
  const navigation = useStepNavigation();
  const { setTarget, suggestTitle } = useShortcutForm();
  const buttonProps = {
    variant: 'secondary',
    size: 'small',
    className: 'grow',
  } as const;

  function handleStartFromScratch(): void {
    setTarget({ targetType: BLANK_FORM_VALUES.targetType });
    suggestTitle('');
  }

  return isGuided ? (
    <Button
      variant="text"
      size="small"
      icon={Pencil}
      label={t('shortcuts.editor.fromScratch')}
      onPress={handleStartFromScratch}
    />
  ) : (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      <Button
        {...buttonProps}
        icon={Sparkles}
        label={t('shortcuts.editor.useTemplate')}
        onPress={() => navigation.navigate('Templates')}
      />
      <Button
        {...buttonProps}
        icon={AppWindow}
        label={t('shortcuts.editor.fromApp')}
        onPress={() => navigation.navigate('AppShortcuts')}
      />
    </View>
  );
}
