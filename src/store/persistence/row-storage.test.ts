import { createFakePhone } from '../../../test/fakes';
import { RowStorage } from './row-storage';

async function writeText(phone, text) {
  const rows = new RowStorage(phone.services.storage);
  await rows.readText('key');
  await rows.writeTexts(new Map([['key', text]]));
}

function readText(phone) {
  return new RowStorage(phone.services.storage).readText('key');
}

test('a 7 MB text reads back whole', async () => {
  const phone = createFakePhone();
  const text = '0123456789'.repeat(700_000);
  await writeText(phone, text);
  expect((await readText(phone)) === text).toBe(true);
});

test('no row ends in half of a surrogate pair', async () => {
  const phone = createFakePhone();
  await writeText(phone, `x${'🍕'.repeat(500_000)}`);
  const rowEnds = Object.values(phone.state.storage).map(row => row.slice(-2));
  expect(rowEnds).toEqual(['🍕', '🍕', '🍕']);
});

test('a shorter text leaves nothing of a longer one behind', async () => {
  const phone = createFakePhone();
  await writeText(phone, 'secret'.repeat(200_000));
  await writeText(phone, 'short');
  expect(Object.values(phone.state.storage).join('')).toBe('short');
});
