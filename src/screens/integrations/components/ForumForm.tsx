import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useController, useForm } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { t } from '../../../i18n';
import { forumEntrySchema } from '../../../integrations/imports/forums';
import { EntryActions, type EntryFormProps } from './EntryActions';

export function ForumForm({
  onSubmit,
  onCancel,
}: EntryFormProps): React.JSX.Element {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(forumEntrySchema),
    defaultValues: { names: '' },
  });
  const names = useController({ control, name: 'names' });
  useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(onSubmit);

  return (
    <>
      <TextField
        ref={names.field.ref}
        label={t('integrations.forums.names')}
        placeholder={t('integrations.forums.namesPlaceholder')}
        hint={t('integrations.forums.namesHint')}
        error={names.fieldState.error?.message}
        value={names.field.value}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={names.field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <EntryActions onSubmit={() => submitForm()} onCancel={onCancel} />
    </>
  );
}
