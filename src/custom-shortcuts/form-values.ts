import type { CustomIcon } from '../model/icon';
import type { Intent, IntentExtra } from '../model/intent';
import type { CustomShortcut } from '../model/shortcut';
import type { AppTarget, CustomTarget } from '../model/target';
import { parseSharedText, type SharedText } from './shared-text';
import { findTemplateMatch } from './template-matching';
import { createTemplateTitle, type TemplateId } from './templates';
import { parseWebAddress } from './url-parsing';

/** The fields that a shortcut of any source has. */
export interface DetailValues {
  title: string;
  /** In the format of `KeywordField`. */
  keywords: string;
  /** Null leaves the icon to the target or the source. */
  icon: CustomIcon | null;
}

export type AppSelection = Omit<AppTarget, 'type'>;

interface ExtraValues {
  key: string;
  type: IntentExtra['type'];
  value: string;
}

/** Each type keeps its own fields, so that trying another type loses nothing. */
export interface TargetValues {
  /** `picked` is an intent that another app's picker made. */
  targetType: CustomTarget['type'] | 'template' | 'picked';
  app: AppSelection | null;
  url: string;
  linkApp: AppSelection | null;
  action: string;
  data: string;
  mimeType: string;
  categories: string;
  intentApp: AppSelection | null;
  extras: ExtraValues[];
  taskName: string;
  templateId: TemplateId;
  templateInput: string;
  pickedIntent: Intent;
}

export interface ShortcutFormValues extends DetailValues, TargetValues {
  /** The last name that the editor filled in, which it may replace. */
  suggestedTitle: string;
}

export const BLANK_FORM_VALUES: ShortcutFormValues = {
  title: '',
  suggestedTitle: '',
  keywords: '',
  icon: null,
  targetType: 'url',
  app: null,
  url: '',
  linkApp: null,
  action: '',
  data: '',
  mimeType: '',
  categories: '',
  intentApp: null,
  extras: [],
  taskName: '',
  templateId: 'navigate',
  templateInput: '',
  pickedIntent: {},
};

function toIntentValues(intent: Intent): Partial<TargetValues> {
  const { packageName, className, categories = [], extras = [] } = intent;
  return {
    action: intent.action ?? '',
    data: intent.data ?? '',
    mimeType: intent.mimeType ?? '',
    categories: categories.join(', '),
    intentApp: packageName ? { packageName, className } : null,
    extras: extras.map(extra => ({ ...extra, value: String(extra.value) })),
  };
}

/** The fields that differ from a blank form for a stored shortcut's target. */
export function toTargetValues({
  source,
  target,
}: Pick<CustomShortcut, 'source' | 'target'>): Partial<TargetValues> {
  switch (target.type) {
    case 'app': {
      const { type, ...app } = target;
      return { targetType: type, app };
    }
    case 'deeplink':
    case 'url': {
      const { type, url, packageName } = target;
      const linkApp = packageName ? { packageName } : null;
      return { targetType: type, url, linkApp };
    }
    case 'intent':
      return source === 'widget'
        ? { targetType: 'picked', pickedIntent: target.intent }
        : { targetType: 'intent', ...toIntentValues(target.intent) };
    case 'task':
      return { targetType: 'task', taskName: target.taskName };
  }
}

/** The fields that reopen a stored shortcut as the template that made it, if one did. */
export function toTemplateValues({
  source,
  target,
}: CustomShortcut): Partial<ShortcutFormValues> | undefined {
  const match = source === 'custom' ? findTemplateMatch(target) : undefined;
  return (
    match && {
      ...match,
      targetType: 'template',
      suggestedTitle: createTemplateTitle(
        match.templateId,
        match.templateInput,
      ),
    }
  );
}

export function toSharedValues(shared: SharedText): ShortcutFormValues {
  const { title, url } = parseSharedText(shared);
  const isDeepLink = url !== '' && parseWebAddress(url) === null;
  const targetType = isDeepLink ? 'deeplink' : 'url';
  return { ...BLANK_FORM_VALUES, title, url, targetType };
}
