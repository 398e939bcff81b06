import { loadIntegration } from '../../../test/support/integration-store';
import { forumEntrySchema } from '../../integrations/imports/forums';
import { MAX_ADDED_ITEM_COUNT } from '../../integrations/imports/import-limits';
import { addItems, importFile, removeAddedItem } from './added-items';

const [FORUM] = forumEntrySchema.parse({ names: 'golang' });

async function loadRedditWithForum() {
  const reddit = await loadIntegration('reddit');
  reddit.store.dispatch(addItems('reddit', [FORUM]));
  return reddit;
}

test('removing the last added item disconnects the provider', async () => {
  const reddit = await loadRedditWithForum();
  reddit.store.dispatch(removeAddedItem('reddit', FORUM));
  expect(reddit.getStatus()).toBe('disconnected');
});

test('removing the last added item keeps a signed-in account', async () => {
  const reddit = await loadRedditWithForum();
  await reddit.connect();
  reddit.store.dispatch(removeAddedItem('reddit', FORUM));
  expect(reddit.getStatus()).toBe('connected');
});

test('an import that takes the provider past the item limit adds nothing', async () => {
  const reddit = await loadRedditWithForum();
  const names = Array.from(
    { length: MAX_ADDED_ITEM_COUNT },
    (_, index) => `forum${index}`,
  );
  const text = ['subreddit', ...names].join('\n');
  reddit.phone.update({ pickedDocument: { name: 'forums.csv', text } });
  expect(await reddit.store.dispatch(importFile('reddit', 'forums'))).toEqual({
    type: 'failed',
    failure: 'too_many',
  });
  expect(reddit.getTitles()).toEqual(['r/golang']);
});
