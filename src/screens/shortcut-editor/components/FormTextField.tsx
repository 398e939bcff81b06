import React, { useEffect, useRef } from 'react';
import {
  type FieldPathByValue,
  useController,
  useFormContext,
} from 'react-hook-form';
import {
  TextField,
  type TextInputHandle,
  type ThemedInputProps,
} from '../../../components/TextField';
import type { ShortcutFormValues } from '../../../custom-shortcuts/form-values';
import { useScrollToInput } from './FormScrollView';

/** For text that a keyboard must not correct, such as a link or a key. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

interface FormTextFieldProps extends ThemedInputProps {
  name: FieldPathByValue<ShortcutFormValues, string>;
  label: string;
  hint?: string;
  /** An error from outside the schema. */
  error?: string;
}

export function FormTextField({
  name,
  error,
  onChangeText,
  ...fieldProps
}: FormTextFieldProps): React.JSX.Element {
  const { control, trigger } = useFormContext<ShortcutFormValues>();
  const { field, fieldState } = useController({ control, name });
  const inputRef = useRef<TextInputHandle>(null);
  const scrollToInput = useScrollToInput();

  useEffect(() => {
    if (fieldState.invalid && inputRef.current?.isFocused()) {
      scrollToInput(inputRef.current);
    }
  }, [fieldState.invalid, scrollToInput]);

  function handleChangeText(text: string): void {
    field.onChange(text);
    onChangeText?.(text);
    // The form itself validates again only after Save, and Test shows errors too.
    if (fieldState.invalid) {
      void trigger(name);
    }
  }

  return (
    <TextField
      {...fieldProps}
      ref={input => {
        inputRef.current = input;
        field.ref(input);
      }}
      value={field.value}
      error={fieldState.error?.message ?? error}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
    />
  );
}
