import React from 'react';
import { useWatch } from 'react-hook-form';
import type { KeyboardTypeOptions } from 'react-native';
import { Card } from '../../../components/Card';
import type { TemplateInputType } from '../../../custom-shortcuts/template-inputs';
import {
  createTemplateTitle,
  TEMPLATES,
} from '../../../custom-shortcuts/templates';
import { t } from '../../../i18n';
import { useStepNavigation } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';
import { ChoiceRow } from './ChoiceRow';
import { FormTextField, LITERAL_INPUT_PROPS } from './FormTextField';

const KEYBOARD_TYPES: Partial<Record<TemplateInputType, KeyboardTypeOptions>> =
  {
    phone: 'phone-pad',
    internationalPhone: 'phone-pad',
    email: 'email-address',
    spotifyPlaylist: 'url',
    youtubePlaylist: 'url',
    minutes: 'number-pad',
  };

interface TemplateFieldsProps {
  targetError: string | undefined;
}

export function TemplateFields({
  targetError,
}: TemplateFieldsProps): React.JSX.Element {
  const navigation = useStepNavigation();
  const { control, suggestTitle } = useShortcutForm();
  const templateId = useWatch({ control, name: 'templateId' });
  const { inputType } = TEMPLATES[templateId];

  return (
    <Card>
      <ChoiceRow
        label={t(`shortcuts.templates.${templateId}.name`)}
        value={t(`shortcuts.templates.${templateId}.app`)}
        onPress={() => navigation.navigate('Templates')}
      />
      <FormTextField
        {...(inputType !== 'address' && LITERAL_INPUT_PROPS)}
        name="templateInput"
        label={t(`shortcuts.inputs.${inputType}.label`)}
        placeholder={t(`shortcuts.inputs.${inputType}.placeholder`)}
        keyboardType={KEYBOARD_TYPES[inputType]}
        error={targetError}
        onChangeText={text =>
          suggestTitle(createTemplateTitle(templateId, text))
        }
      />
    </Card>
  );
}
