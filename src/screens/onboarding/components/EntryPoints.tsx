import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import React, { useState } from 'react';
import { IconTile } from '../../../components/IconTile';
import { NavigationRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import type { TintName } from '../../../model/icon';
import type { Services } from '../../../services';
import { useServices } from '../../../store/hooks';
import { createSearchShortcut } from '../../entry/search-shortcut';
import { SearchAppSwitch } from './SearchAppSwitch';

interface EntryPoint {
  id: 'widget' | 'icon' | 'tile' | 'assistant';
  icon: LucideIcon;
  tint: TintName;
  request(services: Services): Promise<void>;
}

const ENTRY_POINTS: EntryPoint[] = [
  {
    id: 'widget',
    icon: Search,
    tint: 'blue',
    request: ({ homeScreen }) => homeScreen.requestPinWidget(),
  },
  {
    id: 'icon',
    icon: CirclePlus,
    tint: 'green',
    request: ({ homeScreen }) =>
      homeScreen.requestPinShortcut(createSearchShortcut()),
  },
  {
    id: 'tile',
    icon: PanelTop,
    tint: 'orange',
    request: ({ homeScreen }) => homeScreen.requestAddTile(),
  },
  {
    id: 'assistant',
    icon: Sparkles,
    tint: 'violet',
    // Android has no dialog for the assistant role.
    request: ({ launcher }) =>
      launcher.startIntent({ action: 'android.settings.VOICE_INPUT_SETTINGS' }),
  },
];

/** Shows the manual steps where the system refuses the request. */
function EntryPointRow({
  id,
  icon,
  tint,
  request,
}: EntryPoint): React.JSX.Element {
  const services = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const subtitleKey = isRefused ? 'manualSteps' : 'subtitle';
  return (
    <NavigationRow
      title={t(`onboarding.launcher.ways.${id}.title`)}
      subtitle={t(`onboarding.launcher.ways.${id}.${subtitleKey}`)}
      subtitleColor={isRefused ? 'warning' : 'muted'}
      leading={<IconTile icon={icon} tint={tint} />}
      onPress={() => request(services).catch(() => setIsRefused(true))}
    />
  );
}

/** The ways to open search that work with any launcher. */
export function EntryPoints(): React.JSX.Element {
  return (
    <Section title={t('onboarding.launcher.waysTitle')}>
      {ENTRY_POINTS.map(entryPoint => (
        <EntryPointRow key={entryPoint.id} {...entryPoint} />
      ))}
      <SearchAppSwitch />
    </Section>
  );
}
