import { type RouteProp, useRoute } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import React from 'react';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { KeywordField } from '../../components/KeywordField';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { ShortcutIcon } from '../../components/ShortcutIcon';
import { TextField } from '../../components/TextField';
import { t } from '../../i18n';
import type { RootRoutes } from '../../navigation/routes';
import { selectProviders } from '../../store/app-search/provider-selectors';
import { useAppSelector } from '../../store/hooks';
import { useProviderForm } from './hooks/useProviderForm';

export function SearchAppEditorScreen(): React.JSX.Element {
  const { params } = useRoute<RouteProp<RootRoutes, 'SearchAppEditor'>>();
  const provider = useAppSelector(selectProviders).find(
    ({ id }) => id === params.providerId,
  );
  const { control, isCustom, saveProvider, testProvider, deleteProvider } =
    useProviderForm(provider);

  return (
    <Screen
      title={t(`appSearch.editor.${params.providerId ? 'title' : 'newTitle'}`)}
      headerAction={
        provider?.isCustom && (
          <IconButton
            icon={Trash}
            label={t('common.delete')}
            onPress={deleteProvider}
          />
        )
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            variant="outlined"
            icon={Play}
            label={t('appSearch.editor.test')}
            onPress={testProvider}
            className="flex-1"
          />
          <Button
            label={t('common.save')}
            onPress={saveProvider}
            className="flex-1"
          />
        </View>
      }
    >
      {provider && !isCustom && (
        <Card>
          <ListRow
            leading={<ShortcutIcon icon={provider.icon} />}
            title={provider.name}
            subtitle={t(
              `appSearch.editor.${provider.isInstalled ? 'installed' : 'notInstalled'}`,
            )}
          />
        </Card>
      )}
      {isCustom && (
        <Card>
          <Controller
            control={control}
            name="name"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={t('appSearch.editor.name')}
                placeholder={t('appSearch.editor.namePlaceholder')}
                error={fieldState.error?.message}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="urlTemplate"
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={t('appSearch.editor.template')}
                placeholder={t('appSearch.editor.templatePlaceholder')}
                hint={t('appSearch.editor.templateHint')}
                error={fieldState.error?.message}
                inputMode="url"
                autoCapitalize="none"
                autoCorrect={false}
                value={field.value}
                onChangeText={field.onChange}
              />
            )}
          />
        </Card>
      )}
      <Section
        footer={t('appSearch.editor.testHint', {
          query: t('appSearch.editor.testQuery'),
        })}
      >
        <Controller
          control={control}
          name="keywords"
          render={({ field, fieldState }) => (
            <KeywordField
              hint={t('appSearch.editor.keywordsHint')}
              error={fieldState.error?.message}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
    </Screen>
  );
}
