import Play from 'lucide-react-native/icons/play';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import React, { useRef } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { parseTarget } from '../../../custom-shortcuts/form-schema';
import {
  type ShortcutFormValues,
  toTargetValues,
} from '../../../custom-shortcuts/form-values';
import {
  describeTarget,
  getDefaultIcon,
} from '../../../custom-shortcuts/target-description';
import { t } from '../../../i18n';
import type { CustomShortcut } from '../../../model/shortcut';
import { resolveCustomIcon } from '../../../sources/custom-icon';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { selectStoredShortcut } from '../../../store/custom-shortcuts/custom-shortcut-selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteShortcut } from '../../../store/search/delete-shortcut';
import {
  FormScrollView,
  type ScrollViewHandle,
} from '../components/FormScrollView';
import { RemovalBanner } from '../components/RemovalBanner';
import { useEditorActions } from '../hooks/useEditorActions';
import { useShortcutForm } from '../hooks/useShortcutForm';
import { DetailsSection } from '../sections/DetailsSection';
import { PreviewSection } from '../sections/PreviewSection';
import { StartFromScratchButton, StartOptions } from '../sections/StartOptions';
import { TargetSection } from '../sections/TargetSection';
import { VisibilitySection } from '../sections/VisibilitySection';

interface FormStepProps {
  stored: CustomShortcut | undefined;
  /** Leaves the editor without asking about changes. */
  onFinish: () => void;
}

export function FormStep({
  stored,
  onFinish,
}: FormStepProps): React.JSX.Element {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const apps = useAppSelector(selectInstalledApps);
  const isInStore = useAppSelector(
    state => selectStoredShortcut(state, stored?.id) !== undefined,
  );
  const { control, setTarget } = useShortcutForm();
  const { isSubmitting } = useFormState({ control });
  // `useWatch` types every field as optional, but each has a default value.
  const values = useWatch({ control }) as ShortcutFormValues;
  const scrollRef = useRef<ScrollViewHandle>(null);
  const targetOffset = useRef(0);

  const isPicked = values.targetType === 'picked';
  const isTemplate = values.targetType === 'template';
  const source = stored?.source ?? (isPicked ? 'widget' : 'custom');
  const target = parseTarget(values);
  const defaultIcon = getDefaultIcon(values, apps);
  const { targetError, testShortcut, saveShortcut } = useEditorActions({
    stored,
    source,
    target,
    defaultIcon,
    onTargetError: () =>
      scrollRef.current?.scrollTo({ y: targetOffset.current }),
    onSaved: onFinish,
  });

  function handleDelete({ id, title }: CustomShortcut): void {
    onFinish();
    showToast({
      message: t('search.sheet.deleted', { title }),
      action: {
        label: t('common.undo'),
        onPress: dispatch(deleteShortcut(id)),
      },
    });
  }

  const targetSection = (
    <TargetSection
      targetError={targetError}
      onLayout={event => (targetOffset.current = event.nativeEvent.layout.y)}
    />
  );
  const isGuided = isPicked || isTemplate;

  return (
    <Screen
      title={t(
        stored ? 'shortcuts.editor.editTitle' : 'shortcuts.editor.newTitle',
      )}
      isScrollable={false}
      headerAction={
        stored &&
        isInStore && (
          <IconButton
            icon={Trash}
            label={t('shortcuts.editor.delete')}
            onPress={() => handleDelete(stored)}
          />
        )
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="outlined"
            icon={Play}
            label={t('shortcuts.editor.test')}
            className="flex-1"
            onPress={testShortcut}
          />
          <Button
            label={t('common.save')}
            isBusy={isSubmitting}
            className="flex-1"
            onPress={saveShortcut}
          />
        </View>
      }
    >
      <FormScrollView scrollRef={scrollRef}>
        {stored && !isInStore && (
          <RemovalBanner message={t('shortcuts.editor.deletedMessage')} />
        )}
        {!stored && !isGuided && <StartOptions />}
        <PreviewSection
          shortcut={{
            source,
            title: t('shortcuts.editor.unnamed'),
            subtitle: target && describeTarget({ source, target }, apps),
            icon: resolveCustomIcon(defaultIcon, apps),
          }}
          defaultIconLabel={t(
            `shortcuts.icon.${defaultIcon.type === 'app' ? 'app' : 'default'}`,
          )}
        />
        {/* A template's field fills in the name, so it comes first. */}
        {isTemplate && targetSection}
        <DetailsSection />
        {!isTemplate && targetSection}
        {!stored && isGuided && <StartFromScratchButton />}
        {stored && isTemplate && (
          <Button
            variant="text"
            size="small"
            icon={SlidersHorizontal}
            label={t('shortcuts.editor.showAllFields')}
            onPress={() =>
              setTarget(
                toTargetValues({ source, target: target ?? stored.target }),
              )
            }
          />
        )}
        {stored && isInStore && <VisibilitySection id={stored.id} />}
      </FormScrollView>
    </Screen>
  );
}
