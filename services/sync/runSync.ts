import { MAX_PUSH_ATTEMPTS } from '@/constants/sync';
import { getErrorReason } from '@/domain/cloudError';
import { isMergeChoicePending } from '@/domain/syncMetadata';

import type { SyncContext } from './context';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { SyncSession, updateMetadata } from './session';
import type { SyncFailure } from './status';
import { enqueuePendingMonths } from './uploadQueue';

async function exchangeRecords(session: SyncSession): Promise<SyncFailure | null> {
  const { platform, status } = session.context;
  // If the network state is unknown, the first request decides.
  const isOnline = await platform.network.isOnline().catch(() => true);
  status.setState({ isSyncing: isOnline });
  await enqueuePendingMonths(session);
  if (!isOnline) return 'offline';
  await session.verifyAccount();

  for (let attemptCount = 0; attemptCount < MAX_PUSH_ATTEMPTS; attemptCount += 1) {
    await pullChanges(session);
    // A refusal usually means that a newer version reached the server after the pull.
    if ((await pushChanges(session)) > 0) continue;
    if (session.unreadableMonths.size > 0) return 'unreadableMonths';
    await session.transact((transaction) =>
      updateMetadata(transaction, { lastSyncAt: platform.clock.getNow() }),
    );
    return null;
  }
  return 'refused';
}

/** One sync, whose result goes to `context.status`. Requires `transferMutex`. Never rejects. */
export async function runSync(context: SyncContext): Promise<void> {
  const { platform, store, status } = context;
  // The store's snapshot reports an unreadable state.
  const metadata = await store.transact(({ state }) => state.sync).catch(() => undefined);
  if (!metadata?.syncUserId || isMergeChoicePending(metadata)) return;

  const session = new SyncSession(context, metadata.syncUserId, metadata);
  let failure: SyncFailure | null = null;
  try {
    // The last request of an interrupted deletion may have succeeded without a response.
    if (metadata.accountIssue === 'deletionPending') await session.verifyAccount();
    else failure = await exchangeRecords(session);
  } catch (error) {
    failure = getErrorReason(error);
    if (failure !== 'offline' && !session.isCancelled) platform.logError('Sync failed', error);
  }
  status.setState({
    isSyncing: false,
    progress: null,
    failure: session.isCancelled ? null : failure,
  });
}
