import BellOff from 'lucide-react-native/icons/bell-off';
import Heart from 'lucide-react-native/icons/heart';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import React from 'react';
import { Card } from '../../components/Card';
import { Hero } from '../../components/Hero';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import { QUIET_DAY_COUNT } from '../../store/license/license-slice';
import { PurchaseControls } from './PurchaseControls';

const BENEFITS = [
  { name: 'reminders', icon: BellOff, tint: 'blue' },
  { name: 'privacy', icon: ShieldCheck, tint: 'green' },
  { name: 'once', icon: InfinityIcon, tint: 'violet' },
] as const;

export function UnlockScreen(): React.JSX.Element {
  const isUnlocked = useAppSelector(state => state.license.unlocked);
  return (
    <Screen
      title={t('unlock.title')}
      footer={!isUnlocked && <PurchaseControls />}
    >
      <Hero
        icon={isUnlocked ? HeartHandshake : Heart}
        tint="pink"
        title={t(isUnlocked ? 'unlock.unlockedHeadline' : 'unlock.headline')}
        message={t(
          isUnlocked ? 'unlock.unlockedExplanation' : 'unlock.explanation',
        )}
      />
      <Card>
        {BENEFITS.map(({ name, icon, tint }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tint={tint} />}
            title={t(`unlock.benefits.${name}`)}
            subtitle={
              isUnlocked && name === 'reminders'
                ? t('unlock.benefits.remindersEnded')
                : t(`unlock.benefits.${name}Hint`, {
                    dayCount: QUIET_DAY_COUNT,
                  })
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
