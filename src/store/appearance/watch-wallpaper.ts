import type { Unsubscribe } from '../../services/subscription';
import { runOnEachOpening } from '../foreground';
import type { AppThunk } from '../types';
import { wallpaperRead } from './appearance-slices';

export function watchWallpaper(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { host } }) =>
    runOnEachOpening(host, async () => {
      dispatch(wallpaperRead(await host.getWallpaperColor().catch(() => null)));
    });
}
