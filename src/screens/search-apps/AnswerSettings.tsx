import React from 'react';
import { ANSWER_KINDS } from '../../answers/find-answer';
import { SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { t } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { settingsChanged } from '../../store/settings-slice';

export function AnswerSettings(): React.JSX.Element {
  const dispatch = useAppDispatch();
  const answers = useAppSelector(state => state.settings.answers);
  return (
    <Section
      title={t('answers.settingsTitle')}
      footer={t('answers.settingsFooter')}
    >
      {ANSWER_KINDS.map(kind => (
        <SwitchRow
          key={kind}
          title={t(`answers.names.${kind}`)}
          subtitle={t(`answers.examples.${kind}`)}
          isOn={answers[kind]}
          onChange={isOn =>
            dispatch(settingsChanged({ answers: { ...answers, [kind]: isOn } }))
          }
        />
      ))}
    </Section>
  );
}
