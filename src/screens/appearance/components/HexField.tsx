import { zodResolver } from '@hookform/resolvers/zod';
import React from 'react';
import { useController, useForm } from 'react-hook-form';
import * as z from 'zod';
import { TextField } from '../../../components/TextField';
import { t } from '../../../i18n';
import { hexColorSchema } from '../hex-color';

const formSchema = z.object({ hex: hexColorSchema });

/** Three digits may be the start of six, so only six apply while the user types. */
const SIX_DIGIT_PATTERN = /[0-9A-F]{6}/i;

interface HexFieldProps {
  accent: string;
  onSubmit: (accent: string) => void;
}

export function HexField({
  accent,
  onSubmit,
}: HexFieldProps): React.JSX.Element {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { hex: accent },
  });
  const { field, fieldState } = useController({ control, name: 'hex' });
  const submitForm = handleSubmit(({ hex }) => onSubmit(hex));

  function handleChangeText(text: string): void {
    field.onChange(text);
    if (SIX_DIGIT_PATTERN.test(text)) {
      void submitForm();
    }
  }

  function handleBlur(): void {
    if (field.value !== accent) {
      void submitForm();
    }
  }

  return (
    <TextField
      label={t('appearance.hex')}
      value={field.value}
      error={fieldState.error?.message}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      selectTextOnFocus
      onChangeText={handleChangeText}
      onSubmitEditing={() => submitForm()}
      onBlur={handleBlur}
    />
  );
}
