import { shallow } from 'zustand/vanilla/shallow';

import { CURSOR_MARGIN_MS, MAX_INVALID_DOCUMENT_IDS, MAX_TRANSACTION_SIZE } from '@/constants/sync';
import { doesLocalVersionWin, type SyncedRecord } from '@/domain/merge';
import type { CloudDocument, PageCursor } from '@/types/cloud';

import type { Transaction } from '../storage/transaction';
import { type Collection, placeCollection, visitCollection } from './collections';
import { type SyncSession, updateMetadata } from './session';

const MICROSECONDS_PER_MS = 1000;

/** "deferred": the local version is unreadable, so a later pull must read the document again. */
type MergeOutcome = 'changed' | 'unchanged' | 'deferred';

/** Returns undefined for an invalid document, and keeps `invalidDocumentIds` current. */
function validateDocument<T extends SyncedRecord>(
  { context }: SyncSession,
  transaction: Transaction,
  { name, schema }: Collection<T>,
  { id, data }: CloudDocument,
): T | undefined {
  const { data: record, error } = schema.safeParse(data);
  const invalidIds = transaction.state.sync.invalidDocumentIds;
  const isValid = record?.id === id;
  if (isValid && invalidIds.includes(id)) {
    updateMetadata(transaction, { invalidDocumentIds: invalidIds.filter((key) => key !== id) });
  } else if (!isValid && !invalidIds.includes(id)) {
    context.platform.logError(`Invalid document skipped: path=${name}/${id}`, error);
    updateMetadata(transaction, {
      invalidDocumentIds: [...invalidIds, id].slice(0, MAX_INVALID_DOCUMENT_IDS),
    });
  }
  return isValid ? record : undefined;
}

async function mergeDocument<T extends SyncedRecord>(
  session: SyncSession,
  transaction: Transaction,
  collection: Collection<T>,
  document: CloudDocument,
): Promise<MergeOutcome> {
  const remote = validateDocument(session, transaction, collection, document);
  if (!remote) return 'unchanged';
  const local = await collection.findLocalVersion(session, transaction, remote);
  if (local === 'unreadable') return 'deferred';

  if (local && doesLocalVersionWin(local, remote)) {
    if (!local.isDirty) collection.putRecord(transaction, local, { isDirty: true });
    return 'unchanged';
  }
  const isEqual = local !== undefined && shallow(local, { ...remote, isDirty: local.isDirty });
  if (!isEqual || local.isDirty) collection.putRecord(transaction, remote, { isDirty: false });
  return isEqual ? 'unchanged' : 'changed';
}

/** Commits each page together with its cursor, so that an interrupted pull resumes. */
async function pullCollection<T extends SyncedRecord>(
  session: SyncSession,
  collection: Collection<T>,
  onRecordChanged?: () => void,
): Promise<void> {
  const { platform, status } = session.context;
  const path = { userId: session.userId, collectionName: collection.name };
  const cursorKey = `${session.userId}/${collection.name}`;
  const readCursor = ({ state }: Transaction) => state.sync.cursors[cursorKey] ?? 0;

  let maxCursorUs = (Date.parse(platform.clock.getNow()) - CURSOR_MARGIN_MS) * MICROSECONDS_PER_MS;
  let cursorUs = await session.transact(readCursor);

  async function storePage(
    transaction: Transaction,
    page: CloudDocument[],
    completeUpToUs: number,
  ) {
    for (const document of page) {
      const outcome = await mergeDocument(session, transaction, collection, document);
      if (outcome === 'changed') onRecordChanged?.();
      if (outcome === 'deferred') maxCursorUs = Math.min(maxCursorUs, document.syncedAtUs - 1);
    }
    // A storage repair has reset the cursor during this pull: the next pull must be a full one.
    if (readCursor(transaction) !== cursorUs) return;
    const nextCursorUs = Math.min(completeUpToUs, maxCursorUs);
    if (nextCursorUs <= cursorUs) return;
    cursorUs = nextCursorUs;
    updateMetadata(transaction, {
      cursors: { ...transaction.state.sync.cursors, [cursorKey]: cursorUs },
    });
  }

  let after: PageCursor = { syncedAtUs: cursorUs };
  let completedCount = 0;
  let totalCount = 0;
  for (;;) {
    const page = await session.sendRequest((backend) =>
      backend.listDocuments(path, after, MAX_TRANSACTION_SIZE),
    );
    const lastDocument = page.at(-1);
    if (!lastDocument) return;
    const isLastPage = page.length < MAX_TRANSACTION_SIZE;
    // The next page can hold more documents with the `syncedAt` of this page's last one.
    const completeUpToUs = lastDocument.syncedAtUs - (isLastPage ? 0 : 1);
    await session.transact((transaction) => storePage(transaction, page, completeUpToUs));
    if (isLastPage) return;

    after = lastDocument;
    completedCount += page.length;
    if (completedCount > totalCount) {
      const remainingCount = await session.sendRequest((backend) =>
        backend.countDocuments(path, after),
      );
      totalCount = completedCount + remainingCount;
    }
    status.setState({ progress: { direction: 'download', completedCount, totalCount } });
  }
}

export async function pullChanges(session: SyncSession): Promise<void> {
  let havePlacesChanged = false;
  try {
    await pullCollection(session, placeCollection, () => (havePlacesChanged = true));
    await pullCollection(session, visitCollection);
  } finally {
    session.context.status.setState({ progress: null });
    // Also after a failure, because the next pull finds these places unchanged.
    if (havePlacesChanged) await session.context.handlePlacesChanged();
  }
}
