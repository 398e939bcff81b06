import { useNavigation } from '@react-navigation/native';
import Layers from 'lucide-react-native/icons/layers';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { selectSourceStatus } from '../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

function selectSummary(state: RootState): string {
  const { sourceOrder, disabledSources } = state.settings;
  const enabledIds = sourceOrder.filter(id => !disabledSources.includes(id));
  const failedId = enabledIds.find(
    id => selectSourceStatus(state, id) === 'failed',
  );
  if (failedId) {
    const name = t(`common.sourceNames.${failedId}`);
    return t('sources.failedTitle', { name });
  }
  const missingCount = enabledIds.filter(
    id => selectSourceStatus(state, id) === 'needs_permission',
  ).length;
  return missingCount > 0
    ? t('sources.missingSummary', { count: missingCount })
    : t('sources.summary', { count: enabledIds.length });
}

export function SourcesRow(): React.JSX.Element {
  const navigation = useNavigation();
  const summary = useAppSelector(selectSummary);
  return (
    <NavigationRow
      title={t('sources.title')}
      subtitle={summary}
      leading={<IconTile icon={Layers} tint="blue" />}
      onPress={() => navigation.navigate('Sources')}
    />
  );
}
