import { useState } from 'react';
import { useConfirm } from '../../components/ConfirmProvider';
import { useToast } from '../../components/ToastProvider';
import { t } from '../../i18n';
import type {
  PermissionId,
  PermissionStatus,
} from '../../services/permissions';
import { selectPermissionStatus } from '../../store/catalog/catalog-selectors';
import { requestPermission } from '../../store/catalog/permissions';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';

interface PermissionControl {
  /** Undefined until Android has answered. */
  status: PermissionStatus | undefined;
  isGranted: boolean;
  actionLabel: string;
  /** What to do in App info. Set only while that is the next step. */
  explanation: string | undefined;
  /** Requests the permission, or else opens App info. */
  runNextStep(): Promise<void>;
  /** `runNextStep` for a screen that does not show `explanation`: a dialog shows it first. */
  grant(): Promise<void>;
}

export function usePermission(id: PermissionId): PermissionControl {
  const dispatch = useAppDispatch();
  const { permissions } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const status = useAppSelector(state => selectPermissionStatus(state, id));
  // Android does not report that a restriction was lifted, so a request follows App info.
  const [hasOpenedAppInfo, setHasOpenedAppInfo] = useState(false);
  const appInfoReason =
    status === 'blocked' || (status === 'restricted' && !hasOpenedAppInfo)
      ? status
      : undefined;

  async function runNextStep(): Promise<void> {
    try {
      await (appInfoReason
        ? permissions.openAppSettings()
        : dispatch(requestPermission(id)));
      setHasOpenedAppInfo(appInfoReason !== undefined);
    } catch {
      showToast({ message: t('sources.permission.openFailed') });
    }
  }

  async function grant(): Promise<void> {
    const isConfirmed =
      !appInfoReason ||
      (await confirm({
        title: t(`sources.permission.${appInfoReason}.title`),
        message: t(`sources.permission.${appInfoReason}.message`),
        confirmLabel: t('sources.permission.openAppInfo'),
      }));
    if (isConfirmed) {
      await runNextStep();
    }
  }

  return {
    status,
    isGranted: status === 'granted',
    actionLabel: t('sources.permission.grant'),
    explanation:
      appInfoReason && t(`sources.permission.${appInfoReason}.message`),
    runNextStep,
    grant,
  };
}
