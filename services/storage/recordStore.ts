import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { upsertRecords } from '@/domain/revision';
import type { SyncMetadata } from '@/domain/syncMetadata';
import { getMonth, type Month } from '@/domain/time';
import { isOpen } from '@/domain/visit';
import type { ServicePlatform } from '@/types/platform';

import {
  FORMAT_VERSION,
  getPartitionKey,
  INITIAL_STATE,
  INITIALIZED_KEY,
  STATE_BACKUP_KEY,
  STATE_KEY,
  type StoredState,
  type StoredVisit,
} from './format';
import { dropPartitions, rebuildState } from './recovery';
import {
  advanceLatestMonths,
  computeMonthStats,
  groupByMonth,
  INITIAL_SNAPSHOT,
  type StoreSnapshot,
} from './snapshot';
import { Transaction } from './transaction';
import { ignoreReadError, readValue, writeValue } from './values';

/** Number of closed visits in the journal at which they are moved to their partitions. */
const CHECKPOINT_THRESHOLD = 8;

/** The local source of truth. A commit is one write of `STATE_KEY`; see docs/storage.md. */
export class RecordStore {
  private readonly mutex = new Mutex();
  private readonly cache = createStore<StoreSnapshot>(() => INITIAL_SNAPSHOT);
  readonly snapshots: Omit<StoreApi<StoreSnapshot>, 'setState'> = this.cache;

  constructor(
    private readonly platform: Pick<ServicePlatform, 'storage' | 'createId' | 'logError'>,
  ) {}

  /**
   * Runs `operation` under the store's mutex and commits its changes, all or none.
   * `operation` must not await the network or another transaction.
   */
  transact<T>(operation: (transaction: Transaction) => T | Promise<T>): Promise<T> {
    return this.mutex.runExclusive(async () => {
      const previousState = await this.loadState();
      const transaction = new Transaction(previousState, (month) => this.loadMonth(month));
      const result = await operation(transaction);
      const { state, changedVisits } = transaction;
      if (state !== previousState || changedVisits.length > 0) {
        await this.commit(state, changedVisits);
        await this.runMaintenance(previousState);
      }
      return result;
    });
  }

  /** Loads the state and the months that make `getMonthStats` exact. Retries unreadable months. */
  async open(): Promise<void> {
    const journal = await this.transact(({ state }) => state.journal);
    await this.loadMonths([
      ...new Set([...groupByMonth(journal).keys(), ...this.cache.getState().unreadableMonths]),
    ]);
  }

  /** Adds `months` to the snapshot in one update, each as loaded or as unreadable. */
  loadMonths(months: readonly Month[]): Promise<void> {
    return this.transact(async () => {
      const { visitsByMonth } = this.cache.getState();
      const missingMonths = months.filter((month) => !visitsByMonth[month]);
      if (missingMonths.length > 0) await this.readPartitions(missingMonths);
    });
  }

  /** Removes every place and visit without leaving tombstones, and stores `sync` atomically. */
  clearRecords(sync: SyncMetadata): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const previousState = await this.loadState();
      const { health, settings, partitionIndex } = previousState;
      await this.replaceState({ ...INITIAL_STATE, health, settings, sync });
      await this.runMaintenance(previousState, Object.keys(partitionIndex));
    });
  }

  /** Quarantines the values that are still unreadable. Only the user may request this. */
  discardUnreadableValues(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const state = await this.loadState().catch(ignoreReadError);
      if (!state) return this.replaceState(await rebuildState(this.platform));
      await this.readPartitions(this.cache.getState().unreadableMonths);
      const { unreadableMonths } = this.cache.getState();
      if (unreadableMonths.length === 0) return;
      await this.replaceState(await dropPartitions(this.platform, state, unreadableMonths));
    });
  }

  private async loadState(): Promise<StoredState> {
    const snapshot = this.cache.getState();
    if (snapshot.status === 'ready') return snapshot.state;
    const { storage } = this.platform;
    try {
      if ((await storage.getItem(INITIALIZED_KEY)) === null) {
        const isFreshInstall = (await storage.getItem(STATE_KEY)) === null;
        if (isFreshInstall) await writeValue(storage, STATE_KEY, INITIAL_STATE);
        await storage.setItem(INITIALIZED_KEY, String(FORMAT_VERSION));
      }
      const state = await readValue<StoredState>(storage, STATE_KEY);
      this.cache.setState({ status: 'ready', state });
      return state;
    } catch (error) {
      this.cache.setState({ status: 'unreadable' });
      throw error;
    }
  }

  private async loadMonth(month: Month): Promise<readonly StoredVisit[]> {
    const [error] = this.cache.getState().visitsByMonth[month]
      ? []
      : await this.readPartitions([month]);
    const visits = this.cache.getState().visitsByMonth[month];
    if (!visits) throw error;
    return visits;
  }

  /** Caches the readable `months`, and returns the errors of the others. */
  private async readPartitions(months: readonly Month[]): Promise<unknown[]> {
    const { partitionIndex, journal } = this.cache.getState().state;
    const journalByMonth = groupByMonth(journal);
    const loadedMonths: Record<Month, StoredVisit[]> = {};
    const errorsByMonth = new Map<Month, unknown>();
    const readPartition = async (month: Month) => {
      const visits = partitionIndex[month]
        ? await readValue<StoredVisit[]>(this.platform.storage, getPartitionKey(month))
        : [];
      const entries = journalByMonth.get(month);
      loadedMonths[month] = entries ? upsertRecords(visits, entries) : visits;
    };
    await Promise.all(
      months.map((month) => readPartition(month).catch((error) => errorsByMonth.set(month, error))),
    );
    this.cache.setState(({ visitsByMonth, unreadableMonths }) => ({
      visitsByMonth: { ...visitsByMonth, ...loadedMonths },
      unreadableMonths: [
        ...unreadableMonths.filter((month) => !months.includes(month)),
        ...errorsByMonth.keys(),
      ].sort(),
    }));
    return [...errorsByMonth.values()];
  }

  private async commit(draft: StoredState, changedVisits: StoredVisit[] = []): Promise<void> {
    const state = {
      ...draft,
      journal: upsertRecords(draft.journal, changedVisits),
      latestMonthByPlaceId: advanceLatestMonths(draft.latestMonthByPlaceId, changedVisits),
    };
    await writeValue(this.platform.storage, STATE_KEY, state);
    const visitsByMonth = { ...this.cache.getState().visitsByMonth };
    for (const [month, visits] of groupByMonth(changedVisits)) {
      const loadedVisits = visitsByMonth[month];
      if (loadedVisits) visitsByMonth[month] = upsertRecords(loadedVisits, visits);
    }
    this.cache.setState({ state, visitsByMonth });
  }

  private async replaceState(state: StoredState): Promise<void> {
    await writeValue(this.platform.storage, STATE_KEY, state);
    this.cache.setState({ ...INITIAL_SNAPSHOT, status: 'ready', state });
  }

  /** Follows a durable commit, so a failure here is logged and does not fail the operation. */
  private async runMaintenance(previousState: StoredState, obsoleteMonths: Month[] = []) {
    const { storage, logError } = this.platform;
    const { state } = this.cache.getState();
    try {
      if (state.places !== previousState.places || state.settings !== previousState.settings) {
        await writeValue(storage, STATE_BACKUP_KEY, { ...state, journal: [] });
      }
      for (const month of obsoleteMonths) await storage.removeItem(getPartitionKey(month));
      await this.checkpointJournal(state);
    } catch (error) {
      logError('Storage maintenance failed after a commit', error);
    }
  }

  private async checkpointJournal(state: StoredState): Promise<void> {
    // This device's open visits stay in the journal, so that an exit reads no partition.
    const isPinned = (visit: StoredVisit) =>
      isOpen(visit) &&
      !visit.deleted &&
      state.presenceByPlaceId[visit.placeId]?.visitId === visit.id;
    const movableVisits = state.journal.filter((visit) => !isPinned(visit));
    if (movableVisits.length < CHECKPOINT_THRESHOLD) return;

    const writtenIndex: StoredState['partitionIndex'] = {};
    for (const month of groupByMonth(movableVisits).keys()) {
      // The visits of an unreadable partition stay in the journal.
      const visits = await this.loadMonth(month).catch(ignoreReadError);
      if (!visits) continue;
      await writeValue(this.platform.storage, getPartitionKey(month), visits);
      writtenIndex[month] = computeMonthStats(visits, state.places);
    }
    if (Object.keys(writtenIndex).length === 0) return;
    await this.commit({
      ...state,
      partitionIndex: { ...state.partitionIndex, ...writtenIndex },
      journal: state.journal.filter(
        (visit) => isPinned(visit) || !writtenIndex[getMonth(visit.localDate)],
      ),
    });
  }
}
