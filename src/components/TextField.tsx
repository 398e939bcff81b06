import React, { useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';

export type TextInputHandle = React.ComponentRef<typeof TextInput>;

export interface ThemedInputProps extends TextInputProps {
  ref?: React.Ref<TextInputHandle>;
}

/** A bare text input in the theme's colours. */
export function ThemedInput({
  className = '',
  ...inputProps
}: ThemedInputProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      selectionColor={colors.primaryTonal}
      className={`min-h-12 text-body text-foreground outline-none ${className}`}
      {...inputProps}
    />
  );
}

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({
  message,
}: FieldErrorProps): React.JSX.Element | null {
  return message ? (
    <AppText role="alert" aria-live="polite" variant="caption" color="danger">
      {message}
    </AppText>
  ) : null;
}

interface TextFieldProps extends ThemedInputProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled input with its hint or error beneath, as a row of a card. */
export function TextField({
  label,
  hint,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps): React.JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  const borderClass = isFocused ? 'border-primary' : 'border-control';
  return (
    <View className="gap-1.5 px-3.5 py-3">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <ThemedInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`rounded-control border bg-control px-3.5 py-3 ${error ? 'border-danger' : borderClass}`}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
