import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { startBackupRuntime } from '../../../test/support/backup-runtime';
import { urlTemplateSchema } from '../../app-search/provider-form';
import { shortcutFormSchema } from '../../custom-shortcuts/form-schema';
import { BLANK_FORM_VALUES } from '../../custom-shortcuts/form-values';
import { TEMPLATE_IDS } from '../../custom-shortcuts/templates';
import { forumEntrySchema } from '../../integrations/imports/forums';
import { placeEntrySchema } from '../../integrations/imports/places';
import { saveCustomShortcut } from '../custom-shortcuts/save-shortcut';
import { importFile } from '../integrations/added-items';
import { ENTRY_RULES } from './entry-rules';
import { selectUserData } from './user-data';

const PARAMETERS = { seed: 11, numRuns: 500 };
const FIXTURE_DIRECTORY = path.join(
  __dirname,
  '../../integrations/imports/fixtures',
);

// prettier-ignore
const fragment = fc.constantFrom(
  'a', 'É', '12', ' ', '\u00A0', '\n', '/', '..', '?q=', '&', '#', '%', '%s', '%20', '{q}', '@', ':', '😀',
);

/** One of `prefixes`, then text that normalization could treat differently a second time. */
function createInput(...prefixes) {
  return fc
    .tuple(fc.constantFrom(...prefixes), fc.string({ unit: fragment }))
    .map(parts => parts.join(''));
}

/** Asserts `isAccepted` for each input that `schema` accepts. */
function assertAccepted(input, schema, isAccepted) {
  fc.assert(
    fc.property(input, values => {
      const result = schema.safeParse(values);
      fc.pre(result.success);
      return isAccepted(result.data);
    }),
    PARAMETERS,
  );
}

describe('a restore accepts', () => {
  test('every target of the shortcut editor', () => {
    const link = createInput('example.com/', 'HTTP://a.b/', 'Geo:');
    const values = fc
      .record({
        targetType: fc.constantFrom('url', 'deeplink', 'intent', 'template'),
        url: link,
        data: link,
        action: createInput(''),
        templateId: fc.constantFrom(...TEMPLATE_IDS),
        templateInput: createInput('', '12', '+14155550134', 'a@b.example'),
      })
      .map(changes => ({ ...BLANK_FORM_VALUES, title: 'Name', ...changes }));
    assertAccepted(values, shortcutFormSchema, ({ target }) =>
      ENTRY_RULES.isTargetValid(target),
    );
  });

  test('every template of the search provider editor', () => {
    const template = createInput(' HTTPS://a.example/%s', 'app:{Q}');
    assertAccepted(template, urlTemplateSchema, urlTemplate =>
      ENTRY_RULES.isProviderValid({ id: 'own', name: 'Own', urlTemplate }),
    );
  });

  test('every pasted place', () => {
    const values = fc.record({
      link: createInput(
        'google.com/maps/place/',
        'http://maps.google.de/?cid=',
        'https://www.google.com/maps/d/edit?mid=',
      ),
      name: createInput(''),
    });
    assertAccepted(values, placeEntrySchema, items =>
      ENTRY_RULES.isImportValid({ id: 'google_maps', items }),
    );
  });

  test('every typed forum', () => {
    const values = fc.record({
      names: createInput('Ab', 'r/u_a-b', 'old.reddit.com/r/Go/'),
    });
    assertAccepted(values, forumEntrySchema, items =>
      ENTRY_RULES.isImportValid({ id: 'reddit', items }),
    );
  });
});

async function expectRoundTrip(oldPhone) {
  const newPhone = await startBackupRuntime();
  const document = await oldPhone.exportDocument();
  expect(await newPhone.restoreDocument(document)).toBe('restored');
  expect(selectUserData(newPhone.store.getState())).toEqual(
    selectUserData(oldPhone.store.getState()),
  );
}

test('imported files survive an export and a restore', async () => {
  const oldPhone = await startBackupRuntime();
  for (const [providerId, importType, name] of [
    ['google_maps', 'places', 'saved-places.json'],
    ['google_maps', 'places', 'saved-list.csv'],
    ['reddit', 'forums', 'subscribed_subreddits.csv'],
  ]) {
    const text = readFileSync(path.join(FIXTURE_DIRECTORY, name), 'utf8');
    oldPhone.phone.update({ pickedDocument: { name, text } });
    expect(
      await oldPhone.store.dispatch(importFile(providerId, importType)),
    ).toMatchObject({ type: 'imported' });
  }
  await expectRoundTrip(oldPhone);
});

test.each([
  { packageName: 'com.notes', className: 'com.notes.OpenNote' },
  { action: 'com.notes.OPEN', data: 'notes/12 a' },
  { mimeType: 'vnd.android.cursor.item/note' },
])('the picked shortcut %j survives an export and a restore', async intent => {
  const oldPhone = await startBackupRuntime();
  const { title, target } = shortcutFormSchema.parse({
    ...BLANK_FORM_VALUES,
    title: 'Note',
    targetType: 'picked',
    pickedIntent: intent,
  });
  const icon = { type: 'app', packageName: 'com.notes' };
  await oldPhone.store.dispatch(
    saveCustomShortcut({ source: 'widget', title, keywords: [], icon, target }),
  );
  await expectRoundTrip(oldPhone);
});
