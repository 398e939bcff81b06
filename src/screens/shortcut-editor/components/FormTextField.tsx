import React, { useEffect, useRef } from 'react';
import {
  type FieldPathByValue,
  useController,
  useFormContext,
} from 'react-hook-form';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const message = fieldState.error?.message ?? error;
  const hasError = message !== undefined;
  // The keyboard opens after the error has taken the focus, and covers it again.
  const bottomInset = useSafeAreaInsets().bottom;

  useEffect(() => {
    if (hasError && inputRef.current?.isFocused()) {
      scrollToInput(inputRef.current);
    }
  }, [bottomInset, hasError, scrollToInput]);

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
      error={message}
      onChangeText={handleChangeText}
      onBlur={field.onBlur}
    />
  );
}
