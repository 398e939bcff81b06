import { useMemo } from 'react';
import { findAnswer, outranksAnswer } from '../../../answers/find-answer';
import { getDecimalSeparator } from '../../../answers/numbers';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import type { Shortcut } from '../../../model/shortcut';
import { useAppSelector, useServices } from '../../../store/hooks';
import { launch } from '../../../store/search/launch';
import { createButtons, type ResultRow } from '../result-row';
import type { RunLaunch } from './useLaunch';

interface RankedRow {
  row: ResultRow;
  /** Where the row goes among the local results. */
  index: number;
}

type FindAnswerRow = (
  text: string,
  bestResult: Shortcut | undefined,
) => RankedRow | undefined;

/** Returns the function that makes a row of the answer to a text, if it has one. */
export function useAnswerRow(runLaunch: RunLaunch): FindAnswerRow {
  const { clipboard, deviceInfo } = useServices();
  const showToast = useToast();
  const enabledKinds = useAppSelector(state => state.settings.answers);
  const decimalSeparator = useMemo(
    () => getDecimalSeparator(deviceInfo.languageTag),
    [deviceInfo],
  );

  function createCopyActions(value: string): Omit<ResultRow, 'shortcut'> {
    function onPress(): void {
      clipboard.copyText(value);
      showToast({ message: t('answers.copied', { value }) });
    }
    const label = t('answers.copy', { value });
    return { onPress, buttons: [{ label, glyph: 'copy', onPress }] };
  }

  return (text, bestResult) => {
    const answer = findAnswer(text, enabledKinds, decimalSeparator);
    if (!answer) {
      return undefined;
    }
    const { kind, title, subtitle, icon } = answer;
    const tag = t(`answers.tags.${kind}`);
    const actions =
      answer.type === 'value'
        ? createCopyActions(answer.value)
        : {
            onPress: () => runLaunch(launch({ target: answer.target })),
            buttons: createButtons(answer.buttons, target =>
              runLaunch(launch({ target })),
            ),
          };
    return {
      row: {
        shortcut: { source: 'assistant', title, subtitle, tag, icon },
        ...actions,
      },
      index: bestResult && outranksAnswer(bestResult, text) ? 1 : 0,
    };
  };
}
