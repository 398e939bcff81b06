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

test.each(['   ', '\u200b', '\u3164 \u2060'])(
  'the name %j counts as missing',
  title => {
    const values = { ...BLANK_FORM_VALUES, url: 'example.com', title };
    expect(shortcutFormSchema.safeParse(values).error?.issues).toMatchObject([
      { message: 'Enter a name' },
    ]);
  },
);

test('a pasted name becomes one line', () => {
  const values = {
    ...BLANK_FORM_VALUES,
    url: 'example.com',
    title: ' Leek\n soup',
  };
  expect(shortcutFormSchema.parse(values).title).toBe('Leek soup');
});

test.each([
  ['Listen to this https://example.com/a?b=1', 'https://example.com/a?b=1'],
  ['\u200ehttps://example.com', 'https://example.com'],
  ['<https://example.com/a>', 'https://example.com/a'],
  ['https://exa mple.com', undefined],
])('the pasted text %j gives the web address %j', (url, expected) => {
  expect(parseTarget({ ...BLANK_FORM_VALUES, url })?.url).toBe(expected);
});

test.each([
  'JavaScript',
  ' \tjava\nscript',
  '\u0001javascript',
  'FILE',
  'intent',
])('the scheme %j is refused in each field that takes a link', scheme => {
  const url = `${scheme}://example.com/%0Aalert(1)`;
  expect(listErrorPaths({ targetType: 'url', url })).toEqual(['url']);
  expect(listErrorPaths({ targetType: 'deeplink', url })).toEqual(['url']);
  expect(
    listErrorPaths({ targetType: 'intent', action: 'a.B', data: url }),
  ).toEqual(['data']);
});

test.each(['\u200bjavascript', '(file'])(
  'a link found after %j is refused',
  prefix => {
    const url = `${prefix}://example.com/a`;
    expect(listErrorPaths({ targetType: 'deeplink', url })).toEqual(['url']);
  },
);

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
  ['int', '+2147483647', 2147483647],
  ['long', '-9007199254740991', -9007199254740991],
  ['float', '3.4028235e38', 3.4028235e38],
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
