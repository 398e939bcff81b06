import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import React, { memo, useDeferredValue } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { LineIcon } from './LineIcon';
import { ThemedInput, type ThemedInputProps } from './TextField';
import { useIsNarrow } from './useIsNarrow';

interface ClearButtonProps {
  onChangeText: (text: string) => void;
}

const ClearButton = memo(function ClearButtonContent({
  onChangeText,
}: ClearButtonProps): React.JSX.Element {
  return (
    <IconButton
      icon={X}
      variant="muted"
      label={t('common.clear')}
      onPress={() => onChangeText('')}
    />
  );
});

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
  // Deferred, so that mounting it does not delay the first letter's results.
  const hasClearButton = useDeferredValue(inputProps.value !== '');
  return (
    <View
      className={`flex-row items-center gap-3 bg-card pl-4 pr-1 ${isSearch ? 'min-h-14 rounded-pill' : 'rounded-card'}`}
    >
      <LineIcon
        icon={Search}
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
      {hasClearButton && <ClearButton onChangeText={inputProps.onChangeText} />}
    </View>
  );
}
