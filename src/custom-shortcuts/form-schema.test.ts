import { parseTarget, shortcutFormSchema } from './form-schema';
import { BLANK_FORM_VALUES, toTargetValues } from './form-values';

function listErrorPaths(changes) {
  const values = { ...BLANK_FORM_VALUES, title: 'Name', ...changes };
  const { error } = shortcutFormSchema.safeParse(values);
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

function createIntentValues(...extras) {
  return {
    ...BLANK_FORM_VALUES,
    title: 'Name',
    targetType: 'intent',
    action: 'a.B',
    extras,
  };
}

test('the name and the target report their errors together', () => {
  expect(listErrorPaths({ title: ' ' })).toEqual(['title', 'url']);
});

test('fields of other target types are ignored', () => {
  const extras = [{ key: '', type: 'int', value: 'x' }];
  expect(listErrorPaths({ url: 'example.com', extras })).toEqual([]);
});

test.each([
  [{ targetType: 'app' }, 'app'],
  [{ targetType: 'task' }, 'taskName'],
  [{ targetType: 'template' }, 'templateInput'],
  [{ targetType: 'intent' }, 'action'],
  [{ targetType: 'intent', action: 'a.B', data: 'file:///a' }, 'data'],
  [{ targetType: 'deeplink', url: ['javascript', 'x()'].join(':') }, 'url'],
  [{ url: 'example.com', keywords: 'a'.repeat(1001) }, 'keywords'],
])('%j has its error on one field', (changes, path) => {
  expect(listErrorPaths(changes)).toEqual([path]);
});

test.each([
  ['string', ' a ', ' a '],
  ['boolean', 'true', true],
  ['int', ' -2147483648', -2147483648],
  ['long', '2147483648', 2147483648],
  ['float', '1,5', 1.5],
])('a %s extra reads %j', (type, value, expected) => {
  const target = parseTarget(createIntentValues({ key: 'k', type, value }));
  expect(target.intent.extras).toEqual([{ key: 'k', type, value: expected }]);
});

test.each([
  ['int', ''],
  ['int', '1.5'],
  ['int', '0x10'],
  ['int', '2147483648'],
  ['long', '9007199254740993'],
  ['float', 'NaN'],
  ['float', '1e39'],
])('a %s extra refuses %j', (type, value) => {
  const values = createIntentValues({ key: 'k', type, value });
  expect(listErrorPaths(values)).toEqual(['extras.0.value']);
});

test('a repeated extra key is refused', () => {
  const extra = { key: 'k', type: 'string', value: '' };
  expect(listErrorPaths(createIntentValues(extra, extra))).toEqual([
    'extras.1.key',
  ]);
});

test.each([
  { type: 'app', packageName: 'a.b', className: 'a.b.C', userSerial: 10 },
  { type: 'deeplink', url: 'app://a%20b', packageName: 'a.b' },
  { type: 'url', url: 'https://example.com' },
  { type: 'task', taskName: ' Lights ' },
  {
    type: 'intent',
    intent: {
      action: 'a.B',
      data: 'mailto:',
      mimeType: 'text/plain',
      packageName: 'a.b',
      className: 'a.b.C',
      categories: ['a.D', 'a.E'],
      extras: [{ key: 'k', type: 'float', value: 1e-7 }],
    },
  },
])('a stored $type target passes through the form unchanged', target => {
  const values = toTargetValues({ source: 'custom', target });
  expect(parseTarget({ ...BLANK_FORM_VALUES, ...values })).toEqual(target);
});
