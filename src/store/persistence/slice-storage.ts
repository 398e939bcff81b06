import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import type { Storage } from '../../services/system';
import { RowStorage } from './row-storage';
import type { DamagedRow } from './storage-slices';

/** The format of every slice. Raise it only together with a migration. */
export const STORAGE_VERSION = 1;

/**
 * The engine under redux-persist. It validates what it reads, and collects
 * writes until `commit`, which stores all changed slices in one transaction.
 */
export class SliceStorage {
  /** Rows that were read but are not a valid slice. */
  readonly damagedRows: DamagedRow[] = [];
  /** Keys whose read failed. Their rows may be intact, so they are never written. */
  readonly unreadKeys = new Set<string>();

  private readonly rows: RowStorage;
  private readonly storedStates = new Map<string, object>();
  private readonly stagedStates = new Map<string, object>();
  private lastCommit: Promise<void> = Promise.resolve();

  constructor(storage: Storage) {
    this.rows = new RowStorage(storage);
  }

  async readState(
    key: string,
    schema: z.ZodType<object>,
  ): Promise<object | undefined> {
    let text: string | null;
    try {
      text = await this.rows.readText(key);
    } catch {
      this.unreadKeys.add(key);
      return undefined;
    }
    if (text === null) {
      return undefined;
    }
    try {
      const { state } = z
        .object({ version: z.literal(STORAGE_VERSION), state: schema })
        .parse(JSON.parse(text));
      this.storedStates.set(key, state);
      return state;
    } catch {
      this.damagedRows.push({ key, text });
      return undefined;
    }
  }

  stageState(key: string, state: object): void {
    this.stagedStates.set(key, state);
  }

  /** Rejects when the write fails; the next commit then writes those changes too. */
  commit(): Promise<void> {
    const writeChanges = (): Promise<void> => this.writeChanges();
    this.lastCommit = this.lastCommit.then(writeChanges, writeChanges);
    return this.lastCommit;
  }

  private async writeChanges(): Promise<void> {
    const changes = [...this.stagedStates].filter(
      ([key, state]) =>
        !this.unreadKeys.has(key) &&
        !shallowEqual(state, this.storedStates.get(key)),
    );
    if (changes.length === 0) {
      return;
    }
    await this.rows.writeTexts(
      new Map(
        changes.map(([key, state]) => [
          key,
          JSON.stringify({ version: STORAGE_VERSION, state }),
        ]),
      ),
    );
    changes.forEach(([key, state]) => this.storedStates.set(key, state));
  }
}
