import { useConfirm } from '../../../components/ConfirmProvider';
import { useToast } from '../../../components/ToastProvider';
import { t } from '../../../i18n';
import { findProviderApp, type Provider } from '../../../integrations/catalog';
import type { SyncFailure } from '../../../integrations/sync-failure';
import { launchTarget } from '../../../launch/launch-target';
import type { Services } from '../../../services';
import { selectInstalledApps } from '../../../store/catalog/catalog-selectors';
import { useAppSelector } from '../../../store/hooks';
import { useLaunch } from '../../search/hooks/useLaunch';

interface Remedy {
  label: string;
  open: (services: Services) => Promise<void>;
}

function getTaskerRemedy(
  failure: SyncFailure,
  packageName: string,
): Remedy | null {
  switch (failure) {
    case 'tasker_missing':
      return {
        label: t('integrations.tasker.install'),
        open: services =>
          launchTarget(services, {
            type: 'url',
            url: `https://play.google.com/store/apps/details?id=${packageName}`,
          }),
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
        open: services => launchTarget(services, { type: 'app', packageName }),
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
  const apps = useAppSelector(selectInstalledApps);

  return async failure => {
    if (failure === null) {
      return;
    }
    const { name, packageNames } = provider;
    const message = t(`integrations.failures.${failure}`, { name });
    const remedy = getTaskerRemedy(
      failure,
      findProviderApp(provider, apps)?.packageName ?? packageNames[0],
    );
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
