import { Hono } from 'hono';

import type { Switches } from './switches';

const MAX_SUGGESTIONS = 8;

interface Vocabulary {
  phrases: string[];
  /** Appended to a query that no phrase starts with. */
  suffixes: string[];
}

const WEB_VOCABULARY: Vocabulary = {
  phrases: [
    'lofi hip hop',
    'lofi girl',
    'lofi beats',
    'lofi music for studying',
    'lofi meaning',
    'bossa nova',
    'books to read',
    'boston weather',
    'board games',
    'bouldering near me',
    'sunset time today',
    'sunday brunch near me',
    'weather tomorrow',
    'weather this weekend',
    'pizza near me',
    'pizza dough recipe',
    'coffee near me',
    'coffee grinder',
    'flights to lisbon',
    'translate to spanish',
    'design systems',
  ],
  suffixes: ['near me', 'meaning', 'reviews', 'today', 'ideas'],
};

const VIDEO_VOCABULARY: Vocabulary = {
  phrases: [
    'lofi hip hop radio',
    'lofi girl live',
    'lofi jazz mix',
    'lofi sleep music',
    'lofi rain',
    'bossa nova cafe',
    'bouldering for beginners',
    'boxing highlights',
    'sunny band live',
    'pizza at home',
    'coffee pour over',
  ],
  suffixes: ['live', 'tutorial', 'trailer', 'explained', 'highlights'],
};

function completeQuery(
  query: string,
  { phrases, suffixes }: Vocabulary,
): string[] {
  const prefix = query.trim().toLowerCase();
  if (prefix === '') {
    return [];
  }
  const matches = phrases.filter(phrase => phrase.startsWith(prefix));
  return matches.length > 0
    ? matches.slice(0, MAX_SUGGESTIONS)
    : suffixes.map(suffix => `${prefix} ${suffix}`);
}

export function getSuggestionEnvironment(
  baseUrl: string,
): Record<string, string> {
  return {
    SUGGEST_WEB_URL: `${baseUrl}/ac/?type=list&q={q}&kl={region}`,
    SUGGEST_VIDEO_URL: `${baseUrl}/complete/search?client=firefox&ds=yt&hl={language}&q={q}`,
  };
}

/** Serves DuckDuckGo's response shape for web queries and Google's for video queries. */
export function createSuggestionRoutes(switches: Switches): Hono {
  return new Hono()
    .use(async (c, next) =>
      switches.fault === '401' ? c.text('Unauthorized', 401) : next(),
    )
    .get('/ac/', c => {
      const query = c.req.query('q') ?? '';
      return c.json([query, completeQuery(query, WEB_VOCABULARY)]);
    })
    .get('/complete/search', c => {
      const query = c.req.query('q') ?? '';
      const completions = completeQuery(query, VIDEO_VOCABULARY);
      const metadata = {
        'google:suggestsubtypes': completions.map(() => [512]),
      };
      return c.body(JSON.stringify([query, completions, [], metadata]), 200, {
        'Content-Type': 'text/javascript; charset=UTF-8',
      });
    });
}
