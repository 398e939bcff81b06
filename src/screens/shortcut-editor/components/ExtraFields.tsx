import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SwitchRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { t } from '../../../i18n';
import { useShortcutForm } from '../hooks/useShortcutForm';
import { FormTextField, LITERAL_INPUT_PROPS } from './FormTextField';

const TYPE_OPTIONS = (
  ['string', 'boolean', 'int', 'long', 'float'] as const
).map(value => ({ value, label: t(`shortcuts.extras.types.${value}`) }));

interface ExtraCardProps {
  index: number;
  onRemove: () => void;
}

function ExtraCard({ index, onRemove }: ExtraCardProps): React.JSX.Element {
  const { control, clearErrors, setValue } = useShortcutForm();
  const valueName = `extras.${index}.value` as const;
  const { field: typeField } = useController({
    control,
    name: `extras.${index}.type`,
  });
  const value = useWatch({ control, name: valueName });
  const number = index + 1;

  return (
    <Card>
      <View className="-mb-3 flex-row items-center pl-3.5 pr-1 pt-1">
        <AppText role="heading" variant="title" className="flex-1">
          {t('shortcuts.extras.title', { number })}
        </AppText>
        <IconButton
          icon={Trash}
          variant="muted"
          label={t('shortcuts.extras.remove', { number })}
          onPress={onRemove}
        />
      </View>
      <FormTextField
        {...LITERAL_INPUT_PROPS}
        name={`extras.${index}.key`}
        label={t('shortcuts.extras.key')}
      />
      <SegmentedControl
        isFormField
        label={t('shortcuts.extras.type')}
        options={TYPE_OPTIONS}
        value={typeField.value}
        onChange={type => {
          typeField.onChange(type);
          clearErrors(valueName);
        }}
      />
      {typeField.value === 'boolean' ? (
        <SwitchRow
          title={t('shortcuts.extras.value')}
          subtitle={String(value === 'true')}
          isOn={value === 'true'}
          onChange={isOn =>
            setValue(valueName, String(isOn), { shouldDirty: true })
          }
        />
      ) : (
        <FormTextField
          {...LITERAL_INPUT_PROPS}
          name={valueName}
          label={t('shortcuts.extras.value')}
          keyboardType={typeField.value === 'string' ? 'default' : 'numeric'}
        />
      )}
    </Card>
  );
}

export function ExtraFields(): React.JSX.Element {
  const { control } = useShortcutForm();
  const { fields, append, remove } = useFieldArray({ control, name: 'extras' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <ExtraCard key={id} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="text"
        size="small"
        icon={Plus}
        label={t('shortcuts.extras.add')}
        onPress={() => append({ key: '', type: 'string', value: '' })}
      />
    </>
  );
}
