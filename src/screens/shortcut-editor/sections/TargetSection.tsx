import React from 'react';
import { useWatch } from 'react-hook-form';
import { type LayoutChangeEvent, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChoiceChip } from '../../../components/Chip';
import { SectionHeading } from '../../../components/Section';
import { findPackage } from '../../../custom-shortcuts/target-description';
import { t } from '../../../i18n';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import { ChoiceRow } from '../components/ChoiceRow';
import { TargetFields } from '../components/TargetFields';
import { TemplateFields } from '../components/TemplateFields';
import { useStepNavigation } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';

const TARGET_TYPES = ['app', 'deeplink', 'intent', 'url', 'task'] as const;

interface TargetSectionProps {
  targetError: string | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function TargetSection({
  targetError,
  onLayout,
}: TargetSectionProps): React.JSX.Element {
  const navigation = useStepNavigation();
  const apps = useAppSelector(selectInstalledApps);
  const { control, setTarget } = useShortcutForm();
  const [targetType, pickedIntent] = useWatch({
    control,
    name: ['targetType', 'pickedIntent'],
  });

  function renderFields(): React.JSX.Element {
    if (targetType === 'template') {
      return <TemplateFields targetError={targetError} />;
    }
    if (targetType === 'picked') {
      return (
        <Card>
          <ChoiceRow
            label={
              findPackage(apps, pickedIntent.packageName)?.label ??
              t('shortcuts.editor.fromApp')
            }
            value={t('shortcuts.fields.picked')}
            error={targetError}
            onPress={() => navigation.navigate('AppShortcuts')}
          />
        </Card>
      );
    }
    return (
      <View className="-mt-1.5 gap-1.5">
        <View
          role="radiogroup"
          aria-label={t('shortcuts.editor.opens')}
          className="flex-row flex-wrap gap-x-2"
        >
          {TARGET_TYPES.map(type => (
            <ChoiceChip
              key={type}
              label={t(`shortcuts.targetTypes.${type}`)}
              isSelected={type === targetType}
              onSelect={() => setTarget({ targetType: type })}
            />
          ))}
        </View>
        <TargetFields type={targetType} targetError={targetError} />
      </View>
    );
  }

  return (
    <View onLayout={onLayout}>
      <SectionHeading title={t('shortcuts.editor.opens')} />
      {renderFields()}
    </View>
  );
}
