import { createMessengerActions } from './contact-actions';

test.each([
  ['+1 415 555 0134', '+1 415 555 0134'],
  ['(415) 555-0134', '(415) 555-0134'],
  ['+1 415 555 0199', '+14155550134'],
])('with the phone number %s, a messenger shows %s', (value, expected) => {
  const actions = createMessengerActions(
    [
      {
        mimeType: 'vnd.android.cursor.item/vnd.com.whatsapp.profile',
        value: '14155550134@s.whatsapp.net',
      },
    ],
    [{ value }],
  );
  expect(actions).toMatchObject([{ detail: expected }]);
});
