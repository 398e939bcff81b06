import React from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../../components/Card';
import { KeywordField } from '../../../components/KeywordField';
import type { DetailValues } from '../../../custom-shortcuts/form-values';
import { t } from '../../../i18n';
import { FormTextField } from '../components/FormTextField';

interface DetailsSectionProps {
  nameHint?: string;
}

export function DetailsSection({
  nameHint,
}: DetailsSectionProps): React.JSX.Element {
  const { field, fieldState } = useController<DetailValues, 'keywords'>({
    name: 'keywords',
  });
  return (
    <Card>
      <FormTextField
        name="title"
        label={t('shortcuts.editor.name')}
        placeholder={t('shortcuts.editor.namePlaceholder')}
        hint={nameHint}
      />
      <KeywordField
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </Card>
  );
}
