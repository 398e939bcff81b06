import { useEffect, type ReactElement } from 'react';
import type { FakePhone } from '../../../test/fakes';
import { usePhoneUpdates } from '../use-phone-updates';
import { Keyboard } from './Keyboard';

const HOME_ICON_COUNT = 16;

/**
 * Android around the app: home screen, system bars and keyboard. Its text is
 * drawn from attributes, so that a test's text queries find only the app's.
 */
export function SystemUi({ phone }: { phone: FakePhone }): ReactElement {
  usePhoneUpdates(phone);
  const { apps, isClosed, hasDarkSystemBars, keyboardHeight, wallpaperColor } =
    phone.state;
  const time = new Date(phone.services.clock.now()).toTimeString().slice(0, 5);

  useEffect(() => {
    document.body.dataset.closed = String(isClosed);
    document.body.dataset.dark = String(isClosed || hasDarkSystemBars);
    document.body.style.setProperty('--wallpaper', wallpaperColor ?? '#556');
  }, [isClosed, hasDarkSystemBars, wallpaperColor]);

  return (
    <>
      <div className="home-screen">
        <div className="home-icons">
          {apps.slice(0, HOME_ICON_COUNT).map(app => (
            <span key={app.packageName} data-text={app.label} aria-hidden>
              <img src={app.iconUri} alt="" />
            </span>
          ))}
        </div>
        {isClosed && (
          <div className="home-dock">
            <button onClick={() => phone.sendEntryRequest({ type: 'overlay' })}>
              Search with Keyhop
            </button>
            <button onClick={() => phone.sendEntryRequest({ type: 'tabs' })}>
              Open Keyhop
            </button>
          </div>
        )}
      </div>
      <div className="status-bar" aria-hidden>
        <span data-text={time} />
        <svg width="52" height="14" fill="currentColor">
          {phone.state.isOnline && <path d="M0 4a13 13 0 0 1 17 0l-8.5 10z" />}
          <path d="M21 14 35 0v14zM44 0h4v2h2v12h-8V2h2z" />
        </svg>
      </div>
      {keyboardHeight > 0 && !isClosed && <Keyboard height={keyboardHeight} />}
      <div className="gesture-bar" />
    </>
  );
}
