import { useConfirm } from '../../../components/ConfirmProvider';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { settingsChanged } from '../../../store/settings-slice';

interface SuggestionConsent {
  /** Says what is sent, and turns suggestions on if the user agrees. */
  requestConsent: () => Promise<void>;
  declineConsent: () => void;
}

export function useSuggestionConsent(): SuggestionConsent {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  function saveAnswer(suggestionsOn: boolean): void {
    dispatch(settingsChanged({ suggestionsOn, suggestionsAsked: true }));
  }

  return {
    requestConsent: async () =>
      saveAnswer(
        await confirm({
          title: t('appSearch.suggestions.consentTitle'),
          message: t('appSearch.suggestions.consentMessage'),
          confirmLabel: t('appSearch.suggestions.consentConfirm'),
          cancelLabel: t('appSearch.suggestions.consentCancel'),
        }),
      ),
    declineConsent: () => saveAnswer(false),
  };
}
