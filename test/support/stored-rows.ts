/** Storage rows that hold the given slices. An undefined slice gets no row. */
export function createStoredRows(slices: Record<string, unknown>) {
  return Object.fromEntries(
    Object.entries(slices)
      .filter(([, state]) => state !== undefined)
      .map(([name, state]) => [
        `persist:${name}`,
        JSON.stringify({ version: 1, state }),
      ]),
  );
}
