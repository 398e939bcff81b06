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
  private readonly rows: RowStorage;
  private readonly storedStates = new Map<string, object>();
  private readonly stagedStates = new Map<string, object>();
  /** The keys whose read failed. Their rows may be intact, so they are not written. */
  private readonly unreadSchemas = new Map<string, z.ZodType<object>>();
  /** Rows that are not a valid slice. They are not written before `takeDamagedRows`. */
  private readonly damagedRows: DamagedRow[] = [];
  private lastTask: Promise<void> = Promise.resolve();

  constructor(storage: Storage) {
    this.rows = new RowStorage(storage);
  }

  get hasReadFailure(): boolean {
    return this.unreadSchemas.size > 0;
  }

  async readState(
    key: string,
    schema: z.ZodType<object>,
  ): Promise<object | undefined> {
    let text: string | null;
    try {
      text = await this.rows.readText(key);
      this.unreadSchemas.delete(key);
    } catch {
      this.unreadSchemas.set(key, schema);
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

  /** Repeats each failed read. No write runs before `onRead` has taken the state. */
  retryReads(onRead: (key: string, state: object) => void): Promise<void> {
    return this.enqueueTask(async () => {
      for (const [key, schema] of [...this.unreadSchemas]) {
        const state = await this.readState(key, schema);
        if (state) {
          onRead(key, state);
        }
      }
    });
  }

  /** The caller keeps the returned copies: the next commit replaces their rows. */
  takeDamagedRows(): DamagedRow[] {
    return this.damagedRows.splice(0);
  }

  stageState(key: string, state: object): void {
    this.stagedStates.set(key, state);
  }

  /** Rejects when the write fails; the next commit then writes those changes too. */
  commit(): Promise<void> {
    return this.enqueueTask(() => this.writeChanges());
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    this.lastTask = this.lastTask.then(task, task);
    return this.lastTask;
  }

  private async writeChanges(): Promise<void> {
    const changes = [...this.stagedStates].filter(
      ([key, state]) =>
        !this.unreadSchemas.has(key) &&
        !this.damagedRows.some(row => row.key === key) &&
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
