import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import * as z from 'zod';
import type { SearchProvider } from '../../../app-search/provider';
import {
  findKeywordError,
  providerNameSchema,
  toRefinement,
  urlTemplateSchema,
} from '../../../app-search/provider-form';
import { createSearchTarget } from '../../../app-search/search-target';
import { fillTemplate, isWebTemplate } from '../../../app-search/url-template';
import { useConfirm } from '../../../components/ConfirmProvider';
import {
  formatKeywords,
  parseKeywords,
} from '../../../components/KeywordField';
import { useToast } from '../../../components/ToastProvider';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { t } from '../../../i18n';
import { createViewIntent } from '../../../launch/intents';
import { launchTarget } from '../../../launch/launch-target';
import { selectEnabledProviders } from '../../../store/app-search/provider-selectors';
import { clearRecentSearches } from '../../../store/app-search/recent-search-thunks';
import {
  customProviderRemoved,
  customProviderSaved,
  providerChanged,
} from '../../../store/app-search/search-providers-slice';
import {
  useAppDispatch,
  useAppSelector,
  useEnvironment,
} from '../../../store/hooks';
import { useLaunch } from '../../search/hooks/useLaunch';

interface ProviderFormValues {
  name: string;
  urlTemplate: string;
  /** In the format of `KeywordField`. */
  keywords: string;
}

interface ProviderForm {
  control: Control<ProviderFormValues>;
  /** Whether the name and the template are the user's to edit. */
  isCustom: boolean;
  saveProvider: () => void;
  testProvider: () => void;
  deleteProvider: () => void;
}

/** The editor's state and actions. Without `provider` it adds a new one. */
export function useProviderForm(provider?: SearchProvider): ProviderForm {
  const dispatch = useAppDispatch();
  const { services, saveState } = useEnvironment();
  const confirm = useConfirm();
  const showToast = useToast();
  const runLaunch = useLaunch();
  const [id] = useState(() => provider?.id ?? `custom-${nanoid()}`);
  const isCustom = provider?.isCustom ?? true;
  const otherProviders = useAppSelector(selectEnabledProviders).filter(
    other => other.id !== id,
  );
  const testQuery = t('appSearch.editor.testQuery');

  const openableTemplateSchema = urlTemplateSchema.pipe(
    z
      .string()
      .refine(
        async template =>
          isWebTemplate(template) ||
          services.launcher.canStartIntent(
            createViewIntent(fillTemplate(template, testQuery)),
          ),
        t('common.launchFailure.no_handler'),
      ),
  );
  const schema = z.object({
    name: isCustom ? providerNameSchema : z.string(),
    urlTemplate: isCustom ? openableTemplateSchema : z.string(),
    keywords: z
      .string()
      .superRefine(
        toRefinement(text =>
          findKeywordError(parseKeywords(text), otherProviders),
        ),
      ),
  });
  const { control, formState, getValues, handleSubmit, trigger } =
    useForm<ProviderFormValues>({
      resolver: zodResolver(schema),
      defaultValues: {
        name: provider?.name ?? '',
        urlTemplate: provider?.urlTemplate ?? '',
        keywords: formatKeywords(provider?.keywords ?? []),
      },
    });
  const closeEditor = useDiscardGuard(formState.isDirty);

  async function saveValues(values: ProviderFormValues): Promise<void> {
    const { name, urlTemplate } = values;
    if (isCustom) {
      dispatch(customProviderSaved({ id, name, urlTemplate }));
    }
    // Unchanged keywords are not stored, so that they keep following the catalog.
    const keywords = parseKeywords(values.keywords);
    if (formatKeywords(keywords) !== formatKeywords(provider?.keywords ?? [])) {
      dispatch(providerChanged({ id, keywords }));
    }
    if (await saveState()) {
      closeEditor();
    } else {
      showToast({ message: t('appSearch.editor.saveFailed') });
    }
  }

  async function testProvider(): Promise<void> {
    if (!(await trigger('urlTemplate'))) {
      return;
    }
    const endpoint =
      provider && !isCustom
        ? provider
        : { urlTemplate: urlTemplateSchema.parse(getValues('urlTemplate')) };
    runLaunch(() =>
      launchTarget(services, createSearchTarget(endpoint, testQuery)),
    );
  }

  async function deleteProvider(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('appSearch.editor.deleteTitle', { name: getValues('name') }),
      message: t('appSearch.editor.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(clearRecentSearches(id));
      dispatch(customProviderRemoved(id));
      closeEditor();
    }
  }

  return {
    control,
    isCustom,
    saveProvider: handleSubmit(saveValues),
    testProvider,
    deleteProvider,
  };
}
