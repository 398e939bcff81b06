import X from 'lucide-react-native/icons/x';
import React from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { useTheme } from '../theme/ThemeProvider';
import { AppText } from './AppText';
import { FieldError, ThemedInput } from './TextField';
import { Touchable } from './Touchable';

/** The keywords in a field's text, including the one that is being typed. */
export function parseKeywords(text: string): string[] {
  const keywords = text.split(',').map(keyword => keyword.trim());
  return [...new Set(keywords.filter(keyword => keyword !== ''))];
}

export function formatKeywords(keywords: readonly string[]): string {
  return keywords.map(keyword => `${keyword},`).join('');
}

interface KeywordFieldProps {
  /**
   * Comma-terminated keywords, then the text being typed. One string holds
   * both, so that saving in the middle of a keyword loses nothing.
   */
  value: string;
  hint?: string;
  error?: string;
  onChange: (value: string) => void;
}

export function KeywordField({
  value,
  hint,
  error,
  onChange,
}: KeywordFieldProps): React.JSX.Element {
  const { colors } = useTheme();
  const draftStart = value.lastIndexOf(',') + 1;
  const keywords = parseKeywords(value.slice(0, draftStart));
  const draft = value.slice(draftStart);

  function handleRemove(removedKeyword: string): void {
    const remaining = keywords.filter(keyword => keyword !== removedKeyword);
    onChange(formatKeywords(remaining) + draft);
  }

  return (
    <View className="gap-1.5 px-3.5 py-3">
      <AppText variant="caption" color="muted">
        {t('common.keywords.label')}
      </AppText>
      <View
        className={`flex-row flex-wrap items-center gap-x-2 rounded-control border bg-control px-2.5 ${error ? 'border-danger' : 'border-control'}`}
      >
        {keywords.map(keyword => (
          <Touchable
            key={keyword}
            aria-label={t('common.keywords.remove', { keyword })}
            onPress={() => handleRemove(keyword)}
            className="min-h-12 max-w-full justify-center rounded-pill"
          >
            <View className="flex-row items-center gap-1.5 rounded-pill bg-card px-3 py-1.5">
              <AppText variant="label" numberOfLines={1} className="shrink">
                {keyword}
              </AppText>
              <X size={14} color={colors.muted} />
            </View>
          </Touchable>
        ))}
        <ThemedInput
          aria-label={t('common.keywords.label')}
          placeholder={t('common.keywords.placeholder')}
          autoCapitalize="none"
          autoCorrect={false}
          submitBehavior="submit"
          value={draft}
          onChangeText={text => onChange(formatKeywords(keywords) + text)}
          onSubmitEditing={() => onChange(formatKeywords(parseKeywords(value)))}
          className="w-32 grow px-1 py-0"
        />
      </View>
      <FieldError message={error} />
      {hint !== undefined && !error && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
