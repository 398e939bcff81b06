import React, { useContext } from 'react';
import { SearchField } from '../../../components/SearchField';
import type { TextInputHandle } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { RunLaunch } from '../hooks/useLaunch';
import { useSubmit } from '../hooks/useSubmit';
import { QueryContext } from '../query-context';
import type { ResultRow } from '../result-row';

const PLACEHOLDER = t('search.placeholder');

interface QueryFieldProps {
  ref: React.Ref<TextInputHandle>;
  listRows: (text: string) => ResultRow[];
  runLaunch: RunLaunch;
  onChangeText: (text: string) => void;
}

export function QueryField({
  ref,
  listRows,
  runLaunch,
  onChangeText,
}: QueryFieldProps): React.JSX.Element {
  const { text } = useContext(QueryContext);
  const submitText = useSubmit(text, listRows, runLaunch);
  return (
    <SearchField
      ref={ref}
      // Android drops the keyboard request of a field that is not attached yet.
      autoFocus
      variant="search"
      placeholder={PLACEHOLDER}
      enterKeyHint="go"
      submitBehavior="submit"
      value={text}
      onChangeText={onChangeText}
      // The event's text is the field's own, which state may still trail.
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
    />
  );
}
