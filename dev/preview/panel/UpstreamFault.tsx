import { useEffect, useState, type ReactElement } from 'react';
import type { Switches } from '../../upstream/switches';
import { Select } from './controls';

const FAULTS: Switches['fault'][] = ['none', 'delay', '401', '500'];

async function requestSwitches(init?: RequestInit): Promise<Switches> {
  return (await fetch('/switches', init)).json();
}

/** Sets how the stand-in providers and suggestion services fail. */
export function UpstreamFault(): ReactElement {
  const [switches, setSwitches] = useState<Switches>({ fault: 'none' });
  useEffect(() => {
    void requestSwitches().then(setSwitches);
  }, []);

  async function handleChange(fault: Switches['fault']): Promise<void> {
    const body = JSON.stringify({ fault });
    setSwitches(await requestSwitches({ method: 'PUT', body }));
  }

  return (
    <Select
      label="Provider fault"
      value={switches.fault}
      options={FAULTS}
      onChange={handleChange}
    />
  );
}
