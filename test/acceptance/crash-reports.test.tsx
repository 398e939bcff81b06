import {
  openSettings,
  pressControl,
  restartApp,
  startApp,
} from '../support/render-app';

test('acceptance 12: a beta shows the Debug data switch, and off stops uploads', async () => {
  const firstRun = await startApp({ deviceInfo: { isBeta: true } });
  firstRun.emitUncaughtError(new Error('first'));
  const secondRun = await restartApp(firstRun);
  expect(secondRun.backend.calls.sendCrashReport).toHaveLength(1);

  secondRun.emitUncaughtError(new Error('before the switch'));
  await openSettings('Debug data');
  await pressControl(/^Send crash reports/, 'switch');
  secondRun.emitUncaughtError(new Error('after the switch'));
  expect(secondRun.state.savedCrashes).toEqual([]);
  const thirdRun = await restartApp(secondRun);

  expect(thirdRun.backend.calls.sendCrashReport).toEqual([]);
});
