export const TEST_LOGINS = [
  { id: 'alex', name: 'Alex Rivera', description: 'An everyday library' },
  { id: 'sam', name: 'Sam Lindqvist', description: 'More than 5,000 items' },
  { id: 'noor', name: 'Noor Haddad', description: 'A new, empty account' },
] as const;

export type TestLogin = (typeof TEST_LOGINS)[number];

const LARGE_COLLECTION_SIZE = 5200;

/**
 * Returns the titles that `login` has in one collection. With `generatedPrefix`,
 * the large account's collection is extended past the server's item limit.
 */
export function listTitles(
  login: TestLogin,
  titles: string[],
  generatedPrefix?: string,
): string[] {
  if (login.id === 'noor') {
    return [];
  }
  if (login.id === 'alex' || generatedPrefix === undefined) {
    return titles;
  }
  const generated = Array.from(
    { length: LARGE_COLLECTION_SIZE },
    (_, index) => `${generatedPrefix}${index + 1}`,
  );
  return [...titles, ...generated];
}
