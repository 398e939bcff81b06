import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import type { Provider } from '../../../integrations/catalog';
import type { SyncFailure } from '../../../integrations/sync-failure';
import { launchTarget } from '../../../launch/launch-target';
import { TASKER_APP, TASKER_LISTING } from '../../../launch/tasker';
import type { Services } from '../../../services';
import { useLaunch } from '../../search/hooks/useLaunch';

interface Remedy {
  label: string;
  open: (services: Services) => Promise<void>;
}

function getTaskerRemedy(failure: SyncFailure): Remedy | null {
  switch (failure) {
    case 'tasker_missing':
      return {
        label: t('integrations.tasker.install'),
        open: services => launchTarget(services, TASKER_LISTING),
      };
    case 'tasker_permission':
      return {
        label: t('integrations.tasker.openSettings'),
        open: services => services.permissions.openAppSettings(),
      };
    case 'tasker_access_off':
    case 'tasker_error':
      return {
        label: t('integrations.tasker.open'),
        open: services => launchTarget(services, TASKER_APP),
      };
    default:
      return null;
  }
}

/** Returns the function that explains a failure, with a way to fix it where there is one. */
export function useFailureReport(
  provider: Provider,
): (failure: SyncFailure | null) => Promise<void> {
  const confirm = useConfirm();
  const showToast = useToast();
  const runLaunch = useLaunch();

  return async failure => {
    if (failure === null) {
      return;
    }
    const { name } = provider;
    const message = t(`integrations.failures.${failure}`, { name });
    const remedy = getTaskerRemedy(failure);
    if (!remedy) {
      showToast({ message });
      return;
    }
    const title = t('integrations.tasker.failureTitle');
    if (await confirm({ title, message, confirmLabel: remedy.label })) {
      runLaunch((_dispatch, _getState, { services }) => remedy.open(services));
    }
  };
}
