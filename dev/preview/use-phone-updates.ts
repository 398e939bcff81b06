import { useEffect, useReducer } from 'react';
import type { FakePhone } from '../../test/fakes';

/** Renders the component again after each change to `phone.state`. */
export function usePhoneUpdates(phone: FakePhone): void {
  const [, incrementRevision] = useReducer(
    (revision: number) => revision + 1,
    0,
  );
  useEffect(() => {
    // Covers changes made between the first render and this effect.
    incrementRevision();
    return phone.subscribe(incrementRevision);
  }, [phone]);
}
