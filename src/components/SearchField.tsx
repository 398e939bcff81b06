import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import React from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { ThemedInput, type ThemedInputProps } from './TextField';
import { useIsNarrow } from './useIsNarrow';

interface SearchFieldProps extends ThemedInputProps {
  /** `search` is the main pill; `filter` narrows a list on another screen. */
  variant: 'search' | 'filter';
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  variant,
  ...inputProps
}: SearchFieldProps): React.JSX.Element {
  const { colors } = useTheme();
  const isSearch = variant === 'search';
  const isPlaceholderShort = useIsNarrow() && isSearch;
  return (
    <View
      className={`flex-row items-center gap-3 bg-card pl-4 pr-1 ${isSearch ? 'min-h-14 rounded-pill' : 'rounded-card'}`}
    >
      <Search
        size={isSearch ? 22 : 19}
        color={isSearch ? colors.primary : colors.muted}
      />
      <ThemedInput
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        className="min-w-0 flex-1 p-0"
        {...inputProps}
        placeholder={
          isPlaceholderShort ? t('common.tabs.Search') : inputProps.placeholder
        }
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          variant="muted"
          label={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
