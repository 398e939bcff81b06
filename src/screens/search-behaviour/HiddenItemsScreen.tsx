import EyeOff from 'lucide-react-native/icons/eye-off';
import React from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ShortcutSummary } from '../../components/ShortcutSummary';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { visibilityChanged } from '../../store/search/customizations-slice';
import { useSearchIndex } from '../../store/search/useSearchIndex';

export function HiddenItemsScreen(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const hidden = useSearchIndex().listHidden();

  return (
    <Screen title={t('settings.hidden.title')}>
      {hidden.length === 0 ? (
        <EmptyState
          icon={EyeOff}
          title={t('settings.hidden.emptyTitle')}
          message={t('settings.hidden.emptyMessage')}
        />
      ) : (
        <Card>
          {hidden.map(shortcut => (
            <View
              key={shortcut.id}
              className="min-h-row flex-row items-center gap-3 px-3.5"
            >
              <View className="flex-1 flex-row items-center gap-3 py-row">
                <ShortcutSummary shortcut={shortcut} />
              </View>
              <Button
                variant="secondary"
                size="small"
                label={t('settings.hidden.show')}
                accessibilityLabel={t('settings.hidden.showItem', {
                  title: shortcut.title,
                })}
                onPress={() =>
                  dispatch(
                    visibilityChanged({ id: shortcut.id, isHidden: false }),
                  )
                }
              />
            </View>
          ))}
        </Card>
      )}
    </Screen>
  );
}
