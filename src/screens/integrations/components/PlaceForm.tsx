import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useController, useForm } from 'react-hook-form';
import { TextField } from '../../../components/TextField';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { t } from '../../../i18n';
import {
  MAX_PLACE_TEXT_LENGTH,
  placeEntrySchema,
} from '../../../integrations/imports/places';
import { EntryActions, type EntryFormProps } from './EntryActions';

export function PlaceForm({
  onSubmit,
  onCancel,
}: EntryFormProps): React.JSX.Element {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(placeEntrySchema),
    defaultValues: { link: '', name: '' },
  });
  const link = useController({ control, name: 'link' });
  const name = useController({ control, name: 'name' });
  useDiscardGuard(formState.isDirty);
  const submitForm = handleSubmit(onSubmit);

  return (
    <>
      <TextField
        ref={link.field.ref}
        label={t('integrations.places.link')}
        hint={t('integrations.places.linkHint')}
        error={link.fieldState.error?.message}
        value={link.field.value}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={link.field.onChange}
        onSubmitEditing={() => setFocus('name')}
      />
      <TextField
        ref={name.field.ref}
        label={t('integrations.places.name')}
        placeholder={t('integrations.places.namePlaceholder')}
        error={name.fieldState.error?.message}
        value={name.field.value}
        maxLength={MAX_PLACE_TEXT_LENGTH}
        returnKeyType="done"
        onChangeText={name.field.onChange}
        onSubmitEditing={() => submitForm()}
      />
      <EntryActions onSubmit={() => submitForm()} onCancel={onCancel} />
    </>
  );
}
