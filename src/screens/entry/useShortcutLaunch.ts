import { useEffect, useMemo, useRef, useState } from 'react';
import { t } from '../../i18n';
import { describeLaunchFailure } from '../../launch/launch-target';
import type { Shortcut } from '../../model/shortcut';
import type { SourceId } from '../../model/source';
import type { PermissionId } from '../../services/permissions';
import { findSource, findSourceId } from '../../sources/source-list';
import {
  selectIsSourceLoading,
  selectSourceStatus,
} from '../../store/catalog/catalog-selectors';
import { findCurrentId } from '../../store/catalog/changed-ids';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { launch } from '../../store/search/launch';
import { selectSourceShortcuts } from '../../store/search/source-selectors';

export interface LaunchFailure {
  title: string;
  message: string;
  /** The permission without which the shortcut cannot be found. */
  permission?: PermissionId;
}

/** An icon keeps the id that it was created with. Undefined during the look-up. */
function useCurrentId(iconId: string): string | undefined {
  const dispatch = useAppDispatch();
  const [currentId, setCurrentId] = useState<string>();
  useEffect(() => {
    void dispatch(findCurrentId(iconId)).then(setCurrentId);
  }, [dispatch, iconId]);
  return currentId;
}

function useShortcut(id?: string, source?: SourceId): Shortcut | undefined {
  const shortcuts = useAppSelector(
    state => source && selectSourceShortcuts(state, source),
  );
  return useMemo(
    () => shortcuts?.find(shortcut => shortcut.id === id),
    [shortcuts, id],
  );
}

/** Why `source` lacks a shortcut. Undefined while it may still find it. */
function useLookupFailure(source?: SourceId): LaunchFailure | undefined {
  const status = useAppSelector(
    state => source && selectSourceStatus(state, source),
  );
  // A stored shortcut, such as a recent search, can depend on an installed app.
  const isLoading = useAppSelector(state =>
    selectIsSourceLoading(state, findSource(source)?.id ?? 'app'),
  );
  if (isLoading) {
    return undefined;
  }
  const title = t('sources.launch.unavailableTitle');
  const permission = findSource(source)?.permission;
  if (status === 'needs_permission' && permission) {
    const access = t(`sources.launch.access.${permission}`);
    const message = t('sources.launch.permissionMessage', { access });
    return { title, message, permission };
  }
  if (status === 'failed') {
    return { title, message: t('common.launchFailure.other') };
  }
  return {
    title: t('sources.launch.missingTitle'),
    message: t('sources.launch.missingMessage'),
  };
}

/**
 * Opens a shortcut once, as soon as its own source has it, then closes Keyhop.
 * Returns the failure if it cannot.
 */
export function useShortcutLaunch(iconId: string): LaunchFailure | undefined {
  const dispatch = useAppDispatch();
  const { host } = useServices();
  const source = findSourceId(iconId);
  const currentId = useCurrentId(iconId);
  const shortcut = useShortcut(currentId, source);
  const lookupFailure = useLookupFailure(source);
  const [launchFailure, setLaunchFailure] = useState<LaunchFailure>();
  const hasLaunched = useRef(false);

  useEffect(() => {
    if (!shortcut || hasLaunched.current) {
      return;
    }
    hasLaunched.current = true;
    const { id, target, title } = shortcut;
    dispatch(launch({ target, choice: { id, query: '' } })).then(
      () => host.close(),
      error =>
        setLaunchFailure({
          title: t('sources.launch.failedTitle', { title }),
          message: describeLaunchFailure(error),
        }),
    );
  }, [dispatch, host, shortcut]);

  return shortcut || currentId === undefined ? launchFailure : lookupFailure;
}
