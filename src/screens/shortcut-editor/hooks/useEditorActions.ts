import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { parseKeywords } from '../../../components/KeywordField';
import { parseTarget } from '../../../custom-shortcuts/form-schema';
import { findTargetError } from '../../../custom-shortcuts/target-check';
import { launchTarget } from '../../../launch/launch-target';
import type { CustomIcon } from '../../../model/icon';
import type { CustomShortcut } from '../../../model/shortcut';
import type { CustomTarget } from '../../../model/target';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { saveCustomShortcut } from '../../../store/custom-shortcuts/save-shortcut';
import { useAppSelector, useServices } from '../../../store/hooks';
import { useLaunch } from '../../search/hooks/useLaunch';
import { useSaveAndClose } from './useSaveAndClose';
import { TARGET_FIELDS, useShortcutForm } from './useShortcutForm';

interface EditorActionOptions {
  stored: CustomShortcut | undefined;
  source: CustomShortcut['source'];
  /** Undefined while the target's fields are incomplete. */
  target: CustomTarget | undefined;
  defaultIcon: CustomIcon;
  /** Brings the target's section into view. */
  onTargetError: () => void;
  onSaved: () => void;
}

interface EditorActions {
  /** Why the phone cannot open the target. It goes when the target changes. */
  targetError: string | undefined;
  testShortcut: () => Promise<void>;
  saveShortcut: () => Promise<void>;
}

export function useEditorActions({
  stored,
  source,
  target: currentTarget,
  defaultIcon,
  onTargetError,
  onSaved,
}: EditorActionOptions): EditorActions {
  const services = useServices();
  const saveAndClose = useSaveAndClose(onSaved);
  const runLaunch = useLaunch();
  const form = useShortcutForm();
  const apps = useAppSelector(selectInstalledApps);
  const [lastCheck, setLastCheck] = useState<{
    target: CustomTarget;
    error?: string;
  }>();

  async function checkTarget(target: CustomTarget): Promise<boolean> {
    const error = await findTargetError(services, apps, target);
    setLastCheck({ target, error });
    if (error) {
      onTargetError();
    }
    return !error;
  }

  /** A text field takes the focus for its error, and a picker's row cannot. */
  function revealPickerError(): void {
    if (['app', 'task'].includes(form.getValues('targetType'))) {
      onTargetError();
    }
  }

  async function testShortcut(): Promise<void> {
    const values = form.getValues();
    const extraFields = values.extras.flatMap(
      (_extra, index) =>
        [`extras.${index}.key`, `extras.${index}.value`] as const,
    );
    await form.trigger([...TARGET_FIELDS, ...extraFields], {
      shouldFocus: true,
    });
    const target = parseTarget(values);
    if (!target) {
      revealPickerError();
    } else if (await checkTarget(target)) {
      runLaunch(() => launchTarget(services, target));
    }
  }

  const saveShortcut = form.handleSubmit(
    async ({ title, keywords, icon, target }) => {
      if (!(await checkTarget(target))) {
        return;
      }
      const draft = {
        source,
        title,
        keywords: parseKeywords(keywords),
        icon: icon ?? defaultIcon,
        target,
      };
      await saveAndClose(saveCustomShortcut(draft, stored), title);
    },
    errors => {
      if (!errors.title && !errors.keywords) {
        revealPickerError();
      }
    },
  );

  const isCheckCurrent = isEqual(lastCheck?.target, currentTarget);
  const targetError = isCheckCurrent ? lastCheck?.error : undefined;
  return { targetError, testShortcut, saveShortcut };
}
