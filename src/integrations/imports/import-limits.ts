import { ImportError } from './import-error';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
/** For one file and for one provider. A 20 MB Saved Places.json holds about this many. */
export const MAX_ADDED_ITEM_COUNT = 50_000;

export function checkItemCount(itemCount: number): void {
  if (itemCount > MAX_ADDED_ITEM_COUNT) {
    throw new ImportError(
      'too_many',
      `itemCount ${itemCount} exceeds ${MAX_ADDED_ITEM_COUNT}`,
    );
  }
}
