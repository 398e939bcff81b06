import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'fast-deep-equal';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import React, { useRef } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { Button } from '../../components/Button';
import { formatKeywords, parseKeywords } from '../../components/KeywordField';
import { Screen } from '../../components/Screen';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { createDetailsSchema } from '../../custom-shortcuts/details-schema';
import type { DetailValues } from '../../custom-shortcuts/form-values';
import { t } from '../../i18n';
import type { Shortcut, ShortcutOverride } from '../../model/shortcut';
import { normalizeTitle } from '../../model/shortcut-title';
import { selectOverride } from '../../store/custom-shortcuts/custom-shortcut-selectors';
import { saveOverride } from '../../store/custom-shortcuts/save-shortcut';
import { useAppSelector } from '../../store/hooks';
import {
  FormScrollView,
  type ScrollViewHandle,
} from './components/FormScrollView';
import { RemovalBanner } from './components/RemovalBanner';
import { useSaveAndClose } from './hooks/useSaveAndClose';
import { DetailsSection } from './sections/DetailsSection';
import { PreviewSection } from './sections/PreviewSection';
import { VisibilitySection } from './sections/VisibilitySection';

function toValues(
  original: Shortcut,
  override?: ShortcutOverride,
): DetailValues {
  return {
    title: override?.title ?? original.title,
    keywords: formatKeywords(override?.keywords ?? original.keywords),
    icon: override?.icon ?? null,
  };
}

/** Holds only the changed fields, so that the others keep following the source. */
function toOverride(
  original: Shortcut,
  values: DetailValues,
): ShortcutOverride {
  const title = normalizeTitle(values.title);
  const keywords = parseKeywords(values.keywords);
  const originalKeywords = parseKeywords(formatKeywords(original.keywords));
  return {
    id: original.id,
    title: title === normalizeTitle(original.title) ? undefined : title,
    keywords: isEqual(keywords, originalKeywords) ? undefined : keywords,
    icon: values.icon ?? undefined,
  };
}

interface OverrideEditorProps {
  original: Shortcut;
  /** Whether its source has dropped `original` since the editor opened. */
  isAbsent: boolean;
}

/** Changes the name, icon and keywords of a shortcut that another source owns. */
export function OverrideEditor({
  original,
  isAbsent,
}: OverrideEditorProps): React.JSX.Element {
  const override = useAppSelector(state => selectOverride(state, original.id));
  const form = useForm({
    defaultValues: toValues(original, override),
    resolver: zodResolver(createDetailsSchema(original.title)),
  });
  const saveAndClose = useSaveAndClose(useDiscardGuard(form.formState.isDirty));
  const scrollRef = useRef<ScrollViewHandle>(null);
  const changes = useWatch({
    control: form.control,
    compute: (values: DetailValues) => toOverride(original, values),
  });
  const isRenamed = changes.title !== undefined;
  const canReset = isRenamed || Boolean(changes.keywords ?? changes.icon);

  const handleSave = form.handleSubmit(values =>
    saveAndClose(saveOverride(toOverride(original, values)), values.title),
  );

  return (
    <FormProvider {...form}>
      <Screen
        title={t('shortcuts.editor.editTitle')}
        isScrollable={false}
        footer={
          <Button
            label={t('common.save')}
            isBusy={form.formState.isSubmitting}
            onPress={handleSave}
          />
        }
      >
        <FormScrollView scrollRef={scrollRef}>
          {isAbsent && (
            <RemovalBanner message={t('shortcuts.editor.absentMessage')} />
          )}
          <PreviewSection
            shortcut={original}
            defaultIconLabel={t('shortcuts.icon.original')}
          />
          <DetailsSection
            nameHint={
              isRenamed
                ? t('shortcuts.editor.originalName', { title: original.title })
                : undefined
            }
          />
          {canReset && (
            <Button
              variant="text"
              size="small"
              icon={RotateCcw}
              label={t('shortcuts.editor.reset')}
              onPress={() =>
                form.reset(toValues(original), { keepDefaultValues: true })
              }
            />
          )}
          <VisibilitySection id={original.id} />
        </FormScrollView>
      </Screen>
    </FormProvider>
  );
}
