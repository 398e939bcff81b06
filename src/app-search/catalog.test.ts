import { PROVIDER_CATALOG } from './catalog';
import { urlTemplateSchema } from './provider-form';

test('the catalog has at least 50 apps', () => {
  expect(PROVIDER_CATALOG.length).toBeGreaterThanOrEqual(50);
});

test.each(['id', 'packageName', 'keywords'])('no two entries share %s', key => {
  const values = PROVIDER_CATALOG.flatMap(entry => entry[key]);
  expect(new Set(values).size).toBe(values.length);
});

test("every template passes the editor's validation", () => {
  const templates = PROVIDER_CATALOG.flatMap(entry => [
    entry.urlTemplate,
    entry.appUrlTemplate,
  ]).filter(Boolean);
  expect(
    templates.filter(
      template => !urlTemplateSchema.safeParse(template).success,
    ),
  ).toEqual([]);
});
