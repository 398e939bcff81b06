import { createApp, createFakePhone } from '../../test/fakes';
import { launchTarget } from './launch-target';

async function getLaunchedIntent(target, phoneState = {}) {
  const phone = createFakePhone(phoneState);
  await launchTarget(phone.services, target);
  return phone.state.launches[0].intent;
}

const WEB_TARGET = {
  type: 'url',
  url: 'https://example.com',
  packageName: 'com.example',
};

test('a web address opens in its app when that is installed', async () => {
  const apps = [createApp('Example', 'com.example')];
  expect(await getLaunchedIntent(WEB_TARGET, { apps })).toMatchObject({
    packageName: 'com.example',
  });
});

test('a web address opens in the browser when its app is missing', async () => {
  expect((await getLaunchedIntent(WEB_TARGET)).packageName).toBeUndefined();
});

test('a text keeps the # of its number', async () => {
  expect(
    await getLaunchedIntent({ type: 'sms', phoneNumber: '*135#' }),
  ).toMatchObject({ data: 'smsto:*135%23' });
});

test('an e-mail address cannot add headers', async () => {
  const target = { type: 'email', address: 'a@example.com?bcc=b' };
  expect(await getLaunchedIntent(target)).toMatchObject({
    data: 'mailto:a@example.com%3Fbcc%3Db',
  });
});

test('a fallback opens the first target that works', async () => {
  const targets = ['missing://a', 'geo:0,0', 'https://example.com'].map(
    url => ({ type: 'deeplink', url }),
  );
  expect(await getLaunchedIntent({ type: 'fallback', targets })).toMatchObject({
    data: 'geo:0,0',
  });
});

test.each([
  { type: 'url', url: ['javascript', 'alert(1)'].join(':') },
  { type: 'url', url: ' Java\tScript:alert(1)' },
  { type: 'deeplink', url: 'file:///sdcard/notes.txt' },
  { type: 'deeplink', url: 'intent://x#Intent;package=app.keyhop;end' },
  { type: 'deeplink', url: 'content://0@app.keyhop.files/x' },
  { type: 'app', packageName: 'app.keyhop' },
  { type: 'intent', intent: { packageName: 'app.keyhop', className: 'a.B' } },
  {
    type: 'intent',
    intent: { action: 'android.intent.action.CALL', data: 'tel:1' },
  },
])('refuses %j', async target => {
  await expect(getLaunchedIntent(target)).rejects.toMatchObject({
    code: 'refused',
  });
});
