import Code from 'lucide-react-native/icons/code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tag from 'lucide-react-native/icons/tag';
import React from 'react';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useServices } from '../../store/hooks';
import { SettingSwitch } from '../settings/SettingSwitch';

export function DebugDataScreen(): React.JSX.Element {
  const { appVersion, deviceModel } = useServices().deviceInfo;
  return (
    <Screen title={t('crash.title')}>
      <Section footer={t('crash.switchFooter')}>
        <SettingSwitch
          name="crashReports"
          title={t('crash.switchTitle')}
          subtitle={t('crash.switchHint')}
        />
      </Section>
      <Section title={t('crash.contents')} footer={t('crash.contentsFooter')}>
        <ListRow
          leading={<IconTile icon={Code} tint="violet" />}
          title={t('crash.stackTrace')}
          subtitle={t('crash.stackTraceHint')}
        />
        <ListRow
          leading={<IconTile icon={Tag} tint="blue" />}
          title={t('crash.appVersion')}
          subtitle={appVersion}
        />
        <ListRow
          leading={<IconTile icon={Smartphone} tint="teal" />}
          title={t('crash.deviceModel')}
          subtitle={deviceModel}
        />
      </Section>
    </Screen>
  );
}
