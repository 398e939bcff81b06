import type { ReactElement } from 'react';
import type { FakePhoneState } from '../../../test/fakes';
import type { Launch } from '../../../test/fakes/state';
import { Section } from './controls';

function describeLaunch(launch: Launch): string {
  if (launch.type !== 'intent') {
    return Object.values(launch).filter(Boolean).join(' · ');
  }
  const { action, data, packageName, className, extras = [] } = launch.intent;
  return [
    action?.split('.').pop(),
    data,
    className ?? packageName,
    ...extras.map(({ key, value }) => `${key.split('.').pop()}=${value}`),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What left Keyhop since it started, newest first. */
export function LaunchLog({ state }: { state: FakePhoneState }): ReactElement {
  const copiedText = state.copiedTexts.at(-1);
  const request = state.homeScreenRequests.at(-1);
  const pinnedLabel =
    request && 'shortcut' in request ? request.shortcut?.label : request?.type;
  return (
    <Section title="Launched">
      {state.launches.length === 0 && (
        <p>Nothing yet. Type “bo” and open the first result.</p>
      )}
      <ol>
        {state.launches
          .map((launch, index) => <li key={index}>{describeLaunch(launch)}</li>)
          .reverse()}
      </ol>
      {copiedText && <p>Clipboard: {copiedText}</p>}
      {pinnedLabel && <p>Added to the home screen: {pinnedLabel}</p>}
    </Section>
  );
}
