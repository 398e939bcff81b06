import { shallowEqual } from 'react-redux';
import * as z from 'zod';
import type { Storage } from '../../services/system';
import { resolveWithTimeout } from '../resolve-with-timeout';
import { RowStorage } from './row-storage';
import type { DamagedRow } from './storage-slices';

/** The format of every slice. Raise it only together with a migration. */
export const STORAGE_VERSION = 1;

/** A write that takes longer counts as failed, so that it blocks no later one. */
export const WRITE_TIMEOUT_MS = 10_000;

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

  /** Rejects when the write fails or times out; the next commit then writes those changes too. */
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
    const write = this.rows.writeTexts(
      new Map(
        changes.map(([key, state]) => [
          key,
          JSON.stringify({ version: STORAGE_VERSION, state }),
        ]),
      ),
    );
    const isWritten = await resolveWithTimeout(
      write.then(() => true),
      WRITE_TIMEOUT_MS,
    );
    if (!isWritten) {
      this.abandonWrite(
        write,
        changes.map(([key]) => key),
      );
      throw new Error(`write exceeded ${WRITE_TIMEOUT_MS} ms`);
    }
    changes.forEach(([key, state]) => this.storedStates.set(key, state));
  }

  /** `write` may have changed the rows of `keys`, or may yet replace a later write's. */
  private abandonWrite(write: Promise<void>, keys: string[]): void {
    const invalidateRows = (): void =>
      keys.forEach(key => this.storedStates.delete(key));
    invalidateRows();
    write
      .then(() =>
        this.enqueueTask(() => {
          invalidateRows();
          return this.writeChanges();
        }),
      )
      // The next commit writes the invalidated rows, and reports its own failure.
      .catch(() => {});
  }
}
