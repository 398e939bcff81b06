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

  /** `onLateWrite` must commit: a write that timed out has completed, and may have replaced a later one. */
  constructor(
    storage: Storage,
    private readonly onLateWrite: () => void,
  ) {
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
        !this.isStored(key, state),
    );
    if (changes.length === 0) {
      return;
    }
    const write = this.writeStates(changes);
    const isWritten = await resolveWithTimeout(
      write.then(() => true),
      WRITE_TIMEOUT_MS,
    );
    if (!isWritten) {
      // These rows may now hold either state, so the next commit writes them.
      changes
        .filter(([key, state]) => !this.isStored(key, state))
        .forEach(([key]) => this.storedStates.delete(key));
      // A late failure was already reported as the timeout.
      write.then(this.onLateWrite, () => {});
      throw new Error(`write exceeded ${WRITE_TIMEOUT_MS} ms`);
    }
  }

  private isStored(key: string, state: object): boolean {
    return shallowEqual(state, this.storedStates.get(key));
  }

  private async writeStates(states: [string, object][]): Promise<void> {
    await this.rows.writeTexts(
      new Map(
        states.map(([key, state]) => [
          key,
          JSON.stringify({ version: STORAGE_VERSION, state }),
        ]),
      ),
    );
    states.forEach(([key, state]) => this.storedStates.set(key, state));
  }
}
