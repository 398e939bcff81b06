import type { ReactElement } from 'react';
import { PERMISSION_IDS } from '../../../src/services/permissions';
import {
  PERMISSION_STATUSES,
  type FakePhoneChanges,
} from '../../../test/fakes';
import { ENTRY_POINTS } from '../phone/entry-requests';
import type { PreviewPhone } from '../phone/preview-phone';
import { OPTIONAL_APP } from '../sample/apps';
import { usePhoneUpdates } from '../use-phone-updates';
import { Section, Select, Toggle } from './controls';
import { LaunchLog } from './LaunchLog';
import { UpstreamFault } from './UpstreamFault';

const DAY_MS = 86_400_000;

interface PanelProps {
  phone: PreviewPhone;
  hasKeyboard: boolean;
  onKeyboardChange: (hasKeyboard: boolean) => void;
  onRestart: () => void;
}

export function Panel({
  phone,
  hasKeyboard,
  onKeyboardChange,
  onRestart,
}: PanelProps): ReactElement {
  usePhoneUpdates(phone);
  const { state } = phone;

  /** Applies a change that a user makes outside Keyhop before coming back. */
  function updateAndReturn(changes: FakePhoneChanges): void {
    phone.update(changes);
    phone.returnToApp();
  }

  return (
    <div className="panel">
      <header>
        <h1>Keyhop preview</h1>
        <button onClick={onRestart}>Restart app</button>
        <button onClick={() => phone.reset().then(onRestart)}>
          Reset phone
        </button>
      </header>
      <LaunchLog state={state} />
      <Section title="Open Keyhop from">
        <div className="buttons">
          {Object.values(ENTRY_POINTS).map(({ label, request }) => (
            <button key={label} onClick={() => phone.sendEntryRequest(request)}>
              {label}
            </button>
          ))}
        </div>
      </Section>
      <Section title="Clock">
        <p>{new Date(phone.services.clock.now()).toDateString()}</p>
        <div className="buttons">
          {[1, 22].map(dayCount => (
            <button
              key={dayCount}
              onClick={() =>
                updateAndReturn({ now: state.now + dayCount * DAY_MS })
              }
            >
              +{dayCount} {dayCount === 1 ? 'day' : 'days'}
            </button>
          ))}
        </div>
      </Section>
      <Section title="Permissions">
        {PERMISSION_IDS.map(id => (
          <Select
            key={id}
            label={id[0].toUpperCase() + id.slice(1)}
            value={state.permissions[id]}
            options={PERMISSION_STATUSES}
            onChange={status =>
              updateAndReturn({ permissions: { [id]: status } })
            }
          />
        ))}
        <Select
          label="Answer to a request"
          value={state.permissionAnswer}
          options={PERMISSION_STATUSES}
          onChange={permissionAnswer => phone.update({ permissionAnswer })}
        />
      </Section>
      <Section title="Phone">
        <Toggle
          label="Network"
          isOn={state.isOnline}
          onChange={isOnline => phone.update({ isOnline })}
        />
        <Toggle
          label="On-screen keyboard"
          isOn={hasKeyboard}
          onChange={onKeyboardChange}
        />
        <Toggle
          label={`${OPTIONAL_APP.label} installed`}
          isOn={state.apps.some(
            app => app.packageName === OPTIONAL_APP.packageName,
          )}
          onChange={isOn =>
            isOn
              ? phone.installApp(OPTIONAL_APP)
              : phone.uninstallApp(OPTIONAL_APP.packageName)
          }
        />
        <Toggle
          label="Work profile paused"
          isOn={state.isWorkProfilePaused}
          onChange={isWorkProfilePaused =>
            phone.update({ isWorkProfilePaused })
          }
        />
        <Toggle
          label="Beta build"
          isOn={state.deviceInfo.isBeta}
          onChange={isBeta => {
            phone.update({ deviceInfo: { isBeta } });
            onRestart();
          }}
        />
        <label>
          Wallpaper
          <input
            type="color"
            value={state.wallpaperColor ?? '#000000'}
            onChange={event =>
              updateAndReturn({ wallpaperColor: event.target.value })
            }
          />
        </label>
        <Select
          label="Purchase"
          value={state.billingOutcome}
          options={[
            'purchased',
            'pending',
            'cancelled',
            'failed',
            'unavailable',
          ]}
          onChange={billingOutcome => phone.update({ billingOutcome })}
        />
        <UpstreamFault />
      </Section>
    </div>
  );
}
