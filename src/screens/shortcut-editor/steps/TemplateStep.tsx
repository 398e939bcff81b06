import React from 'react';
import { getTemplateIcon } from '../../../custom-shortcuts/target-description';
import {
  createTemplateTitle,
  TEMPLATE_IDS,
  type TemplateId,
  TEMPLATES,
} from '../../../custom-shortcuts/templates';
import { t } from '../../../i18n';
import { resolveCustomIcon } from '../../../sources/custom-icon';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import { PickerScreen } from '../components/PickerScreen';
import type { StepProps } from '../editor-steps';
import { useShortcutForm } from '../hooks/useShortcutForm';

export function TemplateStep({
  navigation,
}: StepProps<'Templates'>): React.JSX.Element {
  const apps = useAppSelector(selectInstalledApps);
  const { getValues, setTarget, suggestTitle } = useShortcutForm();

  function handleSelect(templateId: TemplateId): void {
    const previous = getValues();
    const isSameInput =
      TEMPLATES[templateId].inputType ===
      TEMPLATES[previous.templateId].inputType;
    const templateInput = isSameInput ? previous.templateInput : '';
    setTarget({ targetType: 'template', templateId, templateInput });
    suggestTitle(createTemplateTitle(templateId, templateInput));
    navigation.popTo('Form');
  }

  return (
    <PickerScreen
      title={t('shortcuts.pickers.templates.title')}
      searchLabel={t('shortcuts.pickers.templates.search')}
      options={TEMPLATE_IDS.map(id => ({
        title: t(`shortcuts.templates.${id}.name`),
        subtitle: t(`shortcuts.templates.${id}.app`),
        icon: resolveCustomIcon(getTemplateIcon(TEMPLATES[id], apps), apps),
        onSelect: () => handleSelect(id),
      }))}
    />
  );
}
