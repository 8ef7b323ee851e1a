import type { Place } from '@/domain/place';
import { upsertRecords } from '@/domain/revision';
import { getMonth, type Month } from '@/domain/time';
import type { Visit, VisitKey } from '@/domain/visit';

import type { StoredPlace, StoredState, StoredVisit } from './format';
import { computeMonthStats } from './snapshot';

type DirectlyWritableState = Omit<
  StoredState,
  'places' | 'journal' | 'partitionIndex' | 'latestMonthByPlaceId'
>;

/** Collects changes in memory; `RecordStore.transact` commits them with one atomic write. */
export class Transaction {
  private readonly changedVisitsById = new Map<string, StoredVisit>();

  constructor(
    private currentState: StoredState,
    /** Returns the committed visits of a month, tombstones included, without this transaction's. */
    readonly readMonth: (month: Month) => Promise<readonly StoredVisit[]>,
  ) {}

  get state(): StoredState {
    return this.currentState;
  }

  get changedVisits(): StoredVisit[] {
    return [...this.changedVisitsById.values()];
  }

  updateState(changes: Partial<DirectlyWritableState>): void {
    this.currentState = { ...this.currentState, ...changes };
  }

  /** Also returns a tombstone. */
  findPlace(placeId: string): StoredPlace | undefined {
    return this.state.places.find(({ id }) => id === placeId);
  }

  /** Also returns a tombstone. Reads the partition only if the journal lacks the visit. */
  async findVisit({ id, localDate }: VisitKey): Promise<StoredVisit | undefined> {
    const hasId = (visit: Visit) => visit.id === id;
    return (
      this.changedVisitsById.get(id) ??
      this.state.journal.find(hasId) ??
      (await this.readMonth(getMonth(localDate))).find(hasId)
    );
  }

  /** `isDirty` is false for a version that the cloud already holds. */
  putPlace(place: Place, { isDirty } = { isDirty: true }): void {
    if (place.deleted !== (this.findPlace(place.id)?.deleted ?? false)) {
      const pendingIds = this.state.pendingCascade?.locallyDeletedPlaceIds ?? [];
      const locallyDeletedPlaceIds = pendingIds.filter((id) => id !== place.id);
      if (place.deleted && isDirty) locallyDeletedPlaceIds.push(place.id);
      this.updateState({ pendingCascade: { locallyDeletedPlaceIds } });
    }
    const places = upsertRecords(this.state.places, [{ ...place, isDirty }]);
    this.currentState = { ...this.currentState, places };
  }

  /** `isDirty` is false for a version that the cloud already holds. */
  putVisit(visit: Visit, { isDirty } = { isDirty: true }): void {
    this.changedVisitsById.set(visit.id, { ...visit, isDirty });
  }

  /** Recomputes the index entry of `month`, whose live count depends on the deleted places. */
  async reindexMonth(month: Month): Promise<void> {
    if (!this.state.partitionIndex[month]) return;
    const stats = computeMonthStats(await this.readMonth(month), this.state.places);
    const partitionIndex = { ...this.state.partitionIndex, [month]: stats };
    this.currentState = { ...this.currentState, partitionIndex };
  }
}
