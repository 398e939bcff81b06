import * as z from 'zod';
import { t } from '../i18n';
import { isTargetSafe } from '../launch/target-safety';
import { intentSchema } from '../model/intent';
import { appTargetSchema, type CustomTarget } from '../model/target';
import { createDetailsSchema, createTextSchema } from './details-schema';
import { extrasSchema } from './extras-schema';
import type {
  DetailValues,
  ShortcutFormValues,
  TargetValues,
} from './form-values';
import { extractPastedLink } from './shared-text';
import { parseTemplateInput } from './template-inputs';
import { TEMPLATE_IDS, TEMPLATES } from './templates';
import { MAX_URL_LENGTH, parseLink, parseWebAddress } from './url-parsing';

export interface ShortcutFormOutput extends DetailValues {
  target: CustomTarget;
}

const appSelection = appTargetSchema.omit({ type: true }).nullable();
const optionalText = createTextSchema(MAX_URL_LENGTH)
  .trim()
  .transform(text => text || undefined);

function rejectField(
  context: z.RefinementCtx,
  field: keyof TargetValues,
  message: string,
): never {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}

const appFormSchema = z
  .object({ targetType: z.literal('app'), app: appSelection })
  .transform(({ app }, context): CustomTarget =>
    app
      ? { type: 'app', ...app }
      : rejectField(context, 'app', t('shortcuts.errors.app')),
  );

const linkFormSchema = z
  .object({
    targetType: z.enum(['deeplink', 'url']),
    url: createTextSchema(MAX_URL_LENGTH),
    linkApp: appSelection,
  })
  .transform(
    ({ targetType: type, url: input, linkApp }, context): CustomTarget => {
      const text = extractPastedLink(input);
      if (![input, text].every(url => isTargetSafe({ type, url }))) {
        return rejectField(context, 'url', t('common.launchFailure.refused'));
      }
      const url = type === 'url' ? parseWebAddress(text) : parseLink(text);
      const messageKey = type === 'url' ? 'webAddress' : 'link';
      return url === null
        ? rejectField(context, 'url', t(`shortcuts.errors.${messageKey}`))
        : { type, url, packageName: linkApp?.packageName };
    },
  );

const intentFormSchema = z
  .object({
    targetType: z.literal('intent'),
    action: optionalText,
    data: optionalText,
    mimeType: optionalText,
    categories: optionalText,
    intentApp: appSelection,
    extras: extrasSchema,
  })
  .transform((values, context): CustomTarget => {
    const { action, mimeType, intentApp, extras } = values;
    const data = values.data && parseLink(values.data);
    if (!action && !intentApp) {
      return rejectField(context, 'action', t('shortcuts.errors.intent'));
    }
    if (data === null) {
      return rejectField(context, 'data', t('shortcuts.errors.link'));
    }
    if (!isTargetSafe({ type: 'intent', intent: { data } })) {
      return rejectField(context, 'data', t('common.launchFailure.refused'));
    }
    const intent = {
      action,
      data,
      mimeType,
      packageName: intentApp?.packageName,
      className: intentApp?.className,
      categories: values.categories?.match(/[^\s,]+/g) ?? undefined,
      extras: extras.length > 0 ? extras : undefined,
    };
    return { type: 'intent', intent };
  });

const taskFormSchema = z
  .object({
    targetType: z.literal('task'),
    taskName: z.string().min(1, t('shortcuts.errors.task')),
  })
  .transform(({ taskName }): CustomTarget => ({ type: 'task', taskName }));

const templateFormSchema = z
  .object({
    targetType: z.literal('template'),
    templateId: z.enum(TEMPLATE_IDS),
    templateInput: z.string(),
  })
  .transform(({ templateId, templateInput }, context): CustomTarget => {
    const { inputType, createTarget } = TEMPLATES[templateId];
    const value = parseTemplateInput(inputType, templateInput);
    const message = t(`shortcuts.inputs.${inputType}.error`);
    return value === null
      ? rejectField(context, 'templateInput', message)
      : createTarget(value);
  });

const pickedFormSchema = z
  .object({ targetType: z.literal('picked'), pickedIntent: intentSchema })
  .transform(({ pickedIntent }): CustomTarget => ({
    type: 'intent',
    intent: pickedIntent,
  }));

/** Reads only the fields of the chosen type. */
const targetFormSchema = z.discriminatedUnion('targetType', [
  appFormSchema,
  linkFormSchema,
  intentFormSchema,
  taskFormSchema,
  templateFormSchema,
  pickedFormSchema,
]);

/** The first step only gives the schema the form's flat values as its input type. */
export const shortcutFormSchema: z.ZodType<
  ShortcutFormOutput,
  ShortcutFormValues
> = z.preprocess(
  (values: ShortcutFormValues) => values,
  z.intersection(
    createDetailsSchema(),
    targetFormSchema.transform(target => ({ target })),
  ),
);

/** The target that the form describes, whatever the state of its name. */
export function parseTarget(values: TargetValues): CustomTarget | undefined {
  return targetFormSchema.safeParse(values).data;
}
