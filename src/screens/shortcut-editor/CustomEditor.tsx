import { zodResolver } from '@hookform/resolvers/zod';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import isEqual from 'fast-deep-equal';
import React, { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useReducedMotion } from 'react-native-reanimated';
import { formatKeywords } from '../../components/KeywordField';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { shortcutFormSchema } from '../../custom-shortcuts/form-schema';
import {
  BLANK_FORM_VALUES,
  type ShortcutFormValues,
  toSharedValues,
  toTargetValues,
  toTemplateValues,
} from '../../custom-shortcuts/form-values';
import type { SharedText } from '../../custom-shortcuts/shared-text';
import { getDefaultIcon } from '../../custom-shortcuts/target-description';
import type { CustomShortcut } from '../../model/shortcut';
import type { InstalledApp } from '../../services/apps';
import { selectInstalledApps } from '../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../store/hooks';
import type { EditorSteps } from './editor-steps';
import { ActivityStep } from './steps/ActivityStep';
import { AppShortcutStep } from './steps/AppShortcutStep';
import { AppStep } from './steps/AppStep';
import { FormStep } from './steps/FormStep';
import { TaskStep } from './steps/TaskStep';
import { TemplateStep } from './steps/TemplateStep';

const Stack = createNativeStackNavigator<EditorSteps>();

interface CustomEditorProps {
  /** Absent for a new shortcut. */
  stored?: CustomShortcut;
  shared?: SharedText;
}

function createInitialValues(
  { stored, shared }: CustomEditorProps,
  apps: readonly InstalledApp[],
): ShortcutFormValues {
  if (!stored) {
    return shared ? toSharedValues(shared) : BLANK_FORM_VALUES;
  }
  const values = {
    ...BLANK_FORM_VALUES,
    ...(toTemplateValues(stored) ?? toTargetValues(stored)),
  };
  const isDefaultIcon = isEqual(stored.icon, getDefaultIcon(values, apps));
  return {
    ...values,
    title: stored.title,
    keywords: formatKeywords(stored.keywords),
    icon: isDefaultIcon ? null : stored.icon,
  };
}

/** Makes or changes a shortcut that Keyhop stores. */
export function CustomEditor(props: CustomEditorProps): React.JSX.Element {
  const apps = useAppSelector(selectInstalledApps);
  const [defaultValues] = useState(() => createInitialValues(props, apps));
  const form = useForm({
    defaultValues,
    resolver: zodResolver(shortcutFormSchema),
  });
  const hasSharedLink = props.shared !== undefined && defaultValues.url !== '';
  const closeEditor = useDiscardGuard(form.formState.isDirty || hasSharedLink);
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';

  return (
    <FormProvider {...form}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Form">
          {() => <FormStep stored={props.stored} onFinish={closeEditor} />}
        </Stack.Screen>
        <Stack.Screen name="Apps" component={AppStep} />
        <Stack.Screen name="Activities" component={ActivityStep} />
        <Stack.Screen name="Tasks" component={TaskStep} />
        <Stack.Screen name="Templates" component={TemplateStep} />
        <Stack.Screen name="AppShortcuts" component={AppShortcutStep} />
      </Stack.Navigator>
    </FormProvider>
  );
}
