import { PROVIDER_CATALOG } from './catalog';
import { createSearchTarget } from './search-target';

const QUERY = 'c++ & c# 50%/? "it\'s" (שלום) 😀 %20 {q} $&';

/** The query as the receiving app reads it from an intent's extra or a link. */
function readQuery(target, provider) {
  if (target.type === 'intent') {
    return target.intent.extras[0].value;
  }
  const template =
    (target.packageName && provider.appUrlTemplate) || provider.urlTemplate;
  const [prefix] = template.split('{q}');
  const [component] = target.url.slice(prefix.length).split(/[/?#&+\s(]/);
  return decodeURIComponent(component);
}

test.each(PROVIDER_CATALOG)('$name gets the query as typed', provider => {
  const { targets } = createSearchTarget(provider, QUERY);
  const queries = targets.map(target => readQuery(target, provider));
  expect(new Set(queries)).toEqual(new Set([QUERY]));
});
