import type { EntryRequest } from '../../../src/services/host';

/** Each way into Keyhop, by the value of the `entry` URL parameter. */
export const ENTRY_POINTS: Record<
  string,
  { label: string; request: EntryRequest }
> = {
  tabs: { label: 'App icon', request: { type: 'tabs' } },
  overlay: { label: 'Overlay', request: { type: 'overlay' } },
  text: {
    label: 'Selected text',
    request: { type: 'overlay', text: 'Lisbon' },
  },
  share: {
    label: 'Shared link',
    request: {
      type: 'share',
      text: 'https://en.wikipedia.org/wiki/Lisbon',
      subject: 'Lisbon',
    },
  },
  pick: { label: 'Launcher pick', request: { type: 'pick' } },
};
