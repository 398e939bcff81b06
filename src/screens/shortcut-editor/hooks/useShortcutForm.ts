import { useFormContext, type UseFormReturn } from 'react-hook-form';
import type { ShortcutFormOutput } from '../../../custom-shortcuts/form-schema';
import type {
  ShortcutFormValues,
  TargetValues,
} from '../../../custom-shortcuts/form-values';
import { truncateTitle } from '../../../model/shortcut-title';

/** The fields on which the schema reports a faulty target. */
export const TARGET_FIELDS = [
  'app',
  'url',
  'action',
  'data',
  'mimeType',
  'categories',
  'extras',
  'taskName',
  'templateInput',
] as const;

interface ShortcutForm extends UseFormReturn<
  ShortcutFormValues,
  unknown,
  ShortcutFormOutput
> {
  /** Applies a choice made outside a text field, and drops the target's errors. */
  setTarget(changes: Partial<TargetValues>): void;
  /** Fills in the name, unless the user has typed one. */
  suggestTitle(text: string): void;
}

export function useShortcutForm(): ShortcutForm {
  const form = useFormContext<
    ShortcutFormValues,
    unknown,
    ShortcutFormOutput
  >();

  function setTarget(changes: Partial<TargetValues>): void {
    for (const [field, value] of Object.entries(changes)) {
      form.setValue(field as keyof TargetValues, value, { shouldDirty: true });
    }
    form.clearErrors(TARGET_FIELDS);
  }

  function suggestTitle(text: string): void {
    const { title, suggestedTitle } = form.getValues();
    if (title === '' || title === suggestedTitle) {
      const newTitle = truncateTitle(text);
      form.setValue('suggestedTitle', newTitle);
      form.setValue('title', newTitle, { shouldDirty: true });
      form.clearErrors('title');
    }
  }

  return { ...form, setTarget, suggestTitle };
}
