import type { SearchItem } from './types';

/** The template id of an item that shares its matches with no other. */
export const NO_TEMPLATE = 0;

const DIGIT_PATTERN = /\d/g;

/**
 * Returns a function that gives one id to all titles that differ only in their digits, as those
 * of a camera roll do. A query without digits matches either all of them or none.
 */
export function createTemplateIdGenerator(): (item: SearchItem) => number {
  const idsByTemplate = new Map<string, number>();
  return ({ title, keywords }) => {
    if (keywords.length > 0 || title.search(DIGIT_PATTERN) < 0) {
      return NO_TEMPLATE;
    }
    const template = title.replace(DIGIT_PATTERN, '0');
    const id = idsByTemplate.get(template) ?? idsByTemplate.size + 1;
    idsByTemplate.set(template, id);
    return id;
  };
}
