import React from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { t } from '../../../i18n';
import type { IntegrationItem } from '../../../model/integration';

export interface EntryFormProps {
  onSubmit: (items: IntegrationItem[]) => void;
  onCancel: () => void;
}

interface EntryActionsProps {
  onSubmit: () => void;
  onCancel: () => void;
}

export function EntryActions({
  onSubmit,
  onCancel,
}: EntryActionsProps): React.JSX.Element {
  return (
    <View className="flex-row justify-end px-3.5 pb-2">
      <Button
        variant="muted"
        size="small"
        label={t('common.cancel')}
        onPress={onCancel}
      />
      <Button
        size="small"
        label={t('integrations.add.submit')}
        onPress={onSubmit}
      />
    </View>
  );
}
