import isEqual from 'fast-deep-equal';
import * as z from 'zod';
import { t } from '../../i18n';
import type { IntegrationItem } from '../../model/integration';
import { parseCsvTable } from './csv-table';
import { ImportError } from './import-error';

const NAME_COLUMN = 'subreddit';
const LINK_PATTERN =
  /^(?:https?:\/\/)?(?:\w+\.)?reddit\.com\/r\/([^/?#]+)(?:[/?#].*)?$/i;
/** Reddit lists a followed user as the forum `u_<name>`. */
const NAME_PATTERN = /^(?:\/?r\/)?(u_[\w-]{3,20}|[a-z\d]\w{1,23})\/?$/i;

/** Reads `name`, `r/name` or a link. The id is the one that the server gives the forum. */
function parseForum(text: string): IntegrationItem | null {
  const name = NAME_PATTERN.exec(LINK_PATTERN.exec(text)?.[1] ?? text)?.[1];
  return name === undefined
    ? null
    : {
        id: `forum:${name.toLowerCase()}`,
        kind: 'forum',
        title: `r/${name}`,
        webUrl: `https://www.reddit.com/r/${name}`,
      };
}

/** Reads Reddit's subscribed_subreddits.csv, with null for each row that names no forum. */
export function* parseForumsFile(
  text: string,
): Iterable<IntegrationItem | null> {
  const table = parseCsvTable(text, cells => cells.includes(NAME_COLUMN));
  if (!table) {
    throw new ImportError('not_forums', `no column named ${NAME_COLUMN}`);
  }
  const nameIndex = table.header.indexOf(NAME_COLUMN);
  for (const row of table.rows) {
    yield parseForum(row[nameIndex]?.trim() ?? '');
  }
}

/** Whether an import or the form could have made `item`. */
export function isForumValid(item: IntegrationItem): boolean {
  return isEqual(item, parseForum(item.title));
}

/** Turns typed names, separated by commas or spaces, into items. */
export const forumEntrySchema = z
  .object({ names: z.string() })
  .transform(({ names }, context) => {
    const words = names.split(/[\s,;]+/).filter(word => word !== '');
    const forums = words.map(parseForum);
    const invalidIndex = forums.indexOf(null);
    if (words.length === 0 || invalidIndex >= 0) {
      const message =
        invalidIndex >= 0
          ? t('integrations.forums.invalidName', { name: words[invalidIndex] })
          : t('integrations.forums.nameRequired');
      context.addIssue({ code: 'custom', path: ['names'], message });
    }
    return forums.filter(forum => forum !== null);
  });
