import type { Timestamp } from './time';

export interface Versioned {
  id: string;
  updatedAt: string;
}

/** Applies a local edit. `updatedAt` advances even when `now` is behind the previous edit. */
export function reviseRecord<T extends Versioned>(
  record: T,
  changes: Partial<NoInfer<T>>,
  now: Timestamp,
): T {
  const updatedAtMs = Math.max(Date.parse(now), Date.parse(record.updatedAt) + 1);
  return { ...record, ...changes, updatedAt: new Date(updatedAtMs).toISOString() };
}

/** Replaces records by `id` and appends new ones, keeping the order of `records`. */
export function upsertRecords<T extends Versioned>(
  records: readonly T[],
  updates: readonly T[],
): T[] {
  return [...new Map([...records, ...updates].map((record) => [record.id, record])).values()];
}
