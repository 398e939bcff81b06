import React from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { t } from '../../../i18n';
import { ACTION_VIEW } from '../../../model/intent';
import type { CustomTarget } from '../../../model/target';
import { useStepNavigation } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';
import { AppRows } from './AppRows';
import { ChoiceRow } from './ChoiceRow';
import { ExtraFields } from './ExtraFields';
import { FormTextField, LITERAL_INPUT_PROPS } from './FormTextField';

interface TargetFieldsProps {
  type: CustomTarget['type'];
  targetError: string | undefined;
}

function IntentFields({
  targetError,
}: Pick<TargetFieldsProps, 'targetError'>): React.JSX.Element {
  return (
    <View className="gap-3">
      <Card>
        <FormTextField
          {...LITERAL_INPUT_PROPS}
          name="action"
          label={t('shortcuts.fields.action')}
          placeholder={ACTION_VIEW}
          error={targetError}
        />
        <FormTextField
          {...LITERAL_INPUT_PROPS}
          name="data"
          label={t('shortcuts.fields.data')}
          placeholder={t('shortcuts.fields.linkPlaceholder')}
          inputMode="url"
        />
        <AppRows field="intentApp" />
        <FormTextField
          {...LITERAL_INPUT_PROPS}
          name="mimeType"
          label={t('shortcuts.fields.mimeType')}
          placeholder={t('shortcuts.fields.optional')}
        />
        <FormTextField
          {...LITERAL_INPUT_PROPS}
          name="categories"
          label={t('shortcuts.fields.categories')}
          placeholder={t('shortcuts.fields.optional')}
          hint={t('shortcuts.fields.categoriesHint')}
        />
      </Card>
      <ExtraFields />
    </View>
  );
}

/** The fields of one target type. */
export function TargetFields({
  type,
  targetError,
}: TargetFieldsProps): React.JSX.Element {
  const navigation = useStepNavigation();
  const { control } = useShortcutForm();
  const { errors } = useFormState({ control });
  const taskName = useWatch({ control, name: 'taskName' });

  switch (type) {
    case 'app':
      return (
        <Card>
          <AppRows field="app" error={errors.app?.message ?? targetError} />
        </Card>
      );
    case 'deeplink':
    case 'url': {
      const labelKey = type === 'url' ? 'webAddress' : 'link';
      return (
        <Card>
          <FormTextField
            {...LITERAL_INPUT_PROPS}
            name="url"
            label={t(`shortcuts.fields.${labelKey}`)}
            placeholder={t(`shortcuts.fields.${labelKey}Placeholder`)}
            inputMode="url"
            error={targetError}
          />
          <AppRows field="linkApp" />
        </Card>
      );
    }
    case 'intent':
      return <IntentFields targetError={targetError} />;
    case 'task':
      return (
        <Card>
          <ChoiceRow
            label={t('shortcuts.fields.task')}
            value={taskName || t('shortcuts.fields.chooseTask')}
            error={errors.taskName?.message ?? targetError}
            onPress={() => navigation.navigate('Tasks')}
          />
        </Card>
      );
  }
}
