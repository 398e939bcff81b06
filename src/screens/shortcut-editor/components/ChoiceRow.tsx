import React from 'react';
import { View } from 'react-native';
import { NavigationRow } from '../../../components/ListRow';
import { FieldError } from '../../../components/TextField';

interface ChoiceRowProps {
  label: string;
  value: string;
  trailing?: React.ReactNode;
  error?: string;
  onPress: () => void;
}

/** A field whose value is chosen on another step. */
export function ChoiceRow({
  label,
  value,
  trailing,
  error,
  onPress,
}: ChoiceRowProps): React.JSX.Element {
  return (
    <>
      <NavigationRow
        title={label}
        subtitle={value}
        trailing={trailing}
        onPress={onPress}
      />
      {error !== undefined && (
        <View className="px-3.5 pb-3">
          <FieldError message={error} />
        </View>
      )}
    </>
  );
}
