import React from 'react';
import { useConfirm } from '../../../components/ConfirmProvider';
import { ListRow, RadioRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { t } from '../../../i18n';
import { rankingModeSchema } from '../../../model/usage';
import { countUsedItems } from '../../../search';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { usageCleared } from '../../../store/search/usage-slice';
import { settingsChanged } from '../../../store/settings-slice';
import { SettingSwitch } from '../../settings/SettingSwitch';

export function RankingSection(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const selectedMode = useAppSelector(state => state.settings.rankingMode);
  const learnedCount = useAppSelector(state => countUsedItems(state.usage));

  async function handleClear(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.behaviour.clearTitle'),
      message: t('settings.behaviour.clearMessage'),
      confirmLabel: t('common.clear'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(usageCleared());
    }
  }

  return (
    <>
      <Section title={t('settings.behaviour.ranking')}>
        {rankingModeSchema.options.map(rankingMode => (
          <RadioRow
            key={rankingMode}
            title={t(`settings.behaviour.${rankingMode}`)}
            subtitle={t(`settings.behaviour.${rankingMode}Hint`)}
            isSelected={rankingMode === selectedMode}
            onSelect={() => dispatch(settingsChanged({ rankingMode }))}
          />
        ))}
      </Section>
      <Section>
        <SettingSwitch
          name="learningOn"
          title={t('settings.behaviour.learning')}
          subtitle={t('settings.behaviour.learningHint')}
        />
        <ListRow
          title={t('settings.behaviour.clear')}
          titleColor={learnedCount > 0 ? 'danger' : 'muted'}
          subtitle={t('settings.behaviour.learnedCount', {
            count: learnedCount,
          })}
          onPress={learnedCount > 0 ? handleClear : undefined}
        />
      </Section>
    </>
  );
}
