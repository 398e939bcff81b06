import React from 'react';
import { SearchField } from '../../../components/SearchField';
import type { TextInputHandle } from '../../../components/TextField';
import { t } from '../../../i18n';
import type { RunLaunch } from '../hooks/useLaunch';
import { useSubmit } from '../hooks/useSubmit';
import { useQuery, useQueryStore } from '../query-store';
import type { ResultRow } from '../result-row';

const PLACEHOLDER = t('search.placeholder');

interface QueryFieldProps {
  ref: React.Ref<TextInputHandle>;
  listRows: (text: string) => ResultRow[];
  runLaunch: RunLaunch;
}

export function QueryField({
  ref,
  listRows,
  runLaunch,
}: QueryFieldProps): React.JSX.Element {
  const { text } = useQuery();
  const { setText } = useQueryStore();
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
      onChangeText={setText}
      // The event's text is the field's own, which state may still trail.
      onSubmitEditing={event => submitText(event.nativeEvent.text)}
    />
  );
}
