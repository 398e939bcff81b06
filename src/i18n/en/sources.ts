import { preloaded } from './preloaded';

export const sources = {
  title: 'Sources',
  workApp: 'Work app',
  contact: {
    buttons: {
      call: 'Call {{name}}',
      text: 'Text {{name}}',
      email: 'E-mail {{name}}',
    },
    actions: { call: 'Call', text: 'Text', email: 'E-mail' },
    messenger: {
      chat: '{{name}} message',
      voice: '{{name}} call',
      video: '{{name}} video call',
    },
  },
  preloaded,
} as const;
