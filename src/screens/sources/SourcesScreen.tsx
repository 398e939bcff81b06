import { useNavigation } from '@react-navigation/native';
import AppWindow from 'lucide-react-native/icons/app-window';
import Phone from 'lucide-react-native/icons/phone';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import React from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { NavigationRow } from '../../components/ListRow';
import { ReorderList } from '../../components/ReorderList';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { SOURCES } from '../../sources/source-list';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings-slice';
import { PermissionRow } from './components/PermissionRow';
import { SourceNotice } from './components/SourceNotice';
import { SourceRow } from './components/SourceRow';

export function SourcesScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sourceOrder = useAppSelector(state => state.settings.sourceOrder);

  return (
    <Screen title={t('sources.title')}>
      {SOURCES.map(source => (
        <SourceNotice key={source.id} source={source} />
      ))}
      <AppText variant="caption" color="muted" className="px-1">
        {t('sources.hint')}
      </AppText>
      <Card>
        <ReorderList
          items={sourceOrder}
          getKey={id => id}
          getName={id => t(`common.sourceNames.${id}`)}
          renderRow={id => <SourceRow id={id} />}
          onReorder={ids => dispatch(settingsChanged({ sourceOrder: ids }))}
        />
      </Card>
      <Section title={t('sources.extras.title')}>
        <PermissionRow permission="usage" icon={TrendingUp} tint="blue" />
        <PermissionRow permission="phone" icon={Phone} tint="green" />
      </Section>
      <Card>
        <NavigationRow
          title={t('sources.searchApps.title')}
          subtitle={t('sources.searchApps.subtitle')}
          leading={<IconTile icon={AppWindow} tint="violet" />}
          onPress={() => navigation.navigate('SearchApps')}
        />
      </Card>
    </Screen>
  );
}
