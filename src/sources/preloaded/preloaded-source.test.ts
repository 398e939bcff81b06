import { createFakePhone } from '../../../test/fakes';
import { listShortcuts } from '../../../test/support/sources';
import { launchTarget } from '../../launch/launch-target';
import { assistantSource } from './assistant-source';
import { localSearchSource } from './local-search-source';
import { settingSource } from './setting-source';

async function listAllShortcuts() {
  const sources = [settingSource, localSearchSource, assistantSource];
  return (
    await Promise.all(sources.map(source => listShortcuts(source)))
  ).flat();
}

test('there are 19 settings and 42 local searches', async () => {
  expect(await listShortcuts(settingSource)).toHaveLength(19);
  expect(await listShortcuts(localSearchSource)).toHaveLength(42);
});

test('more than 100 shortcuts are bundled, each with its own title', async () => {
  const titles = (await listAllShortcuts()).map(({ title }) => title);
  expect(titles.length).toBeGreaterThan(100);
  expect(new Set(titles).size).toBe(titles.length);
});

test('every bundled shortcut passes the launch safety rules', async () => {
  const phone = createFakePhone();
  const shortcuts = await listAllShortcuts();
  for (const { target } of shortcuts) {
    await launchTarget(phone.services, target);
  }
  expect(phone.state.launches).toHaveLength(shortcuts.length);
});
