import { CloudError } from '@/domain/cloudError';
import type { SyncMetadata } from '@/domain/syncMetadata';
import { getMonth, type Month } from '@/domain/time';
import type { CloudBackend } from '@/types/cloud';

import type { StoredVisit } from '../storage/format';
import type { Transaction } from '../storage/transaction';
import { ignoreReadError } from '../storage/values';
import type { SyncContext } from './context';

export function updateMetadata(transaction: Transaction, changes: Partial<SyncMetadata>): void {
  transaction.updateState({ sync: { ...transaction.state.sync, ...changes } });
}

/**
 * The access of one sync or deletion to the store and the backend. Once the account state differs
 * from the one that it started with, it sends no request and commits no transaction.
 */
export class SyncSession {
  /** The months that this session needed and could not read. */
  readonly unreadableMonths = new Set<Month>();

  constructor(
    readonly context: SyncContext,
    readonly userId: string,
    private readonly initialMetadata: SyncMetadata,
  ) {}

  get isCancelled(): boolean {
    const { sync } = this.context.store.snapshots.getState().state;
    return (
      sync.syncUserId !== this.userId ||
      sync.linkedUserId !== this.initialMetadata.linkedUserId ||
      sync.accountIssue !== this.initialMetadata.accountIssue
    );
  }

  transact<T>(operation: (transaction: Transaction) => T | Promise<T>): Promise<T> {
    return this.context.store.transact((transaction) => {
      this.throwIfCancelled();
      return operation(transaction);
    });
  }

  async sendRequest<T>(request: (backend: CloudBackend) => Promise<T>): Promise<T> {
    const backend = await this.context.getBackend();
    this.throwIfCancelled();
    return request(backend);
  }

  /**
   * Signs this device out and rejects if the account was deleted, disabled or given a new password.
   * Firestore alone would accept the account's token for up to another hour.
   */
  async verifyAccount(): Promise<void> {
    if ((await this.sendRequest((backend) => backend.verifySession())) === this.userId) return;
    await this.transact((transaction) =>
      updateMetadata(transaction, { syncUserId: null, accountIssue: 'sessionExpired' }),
    );
    throw new CloudError('sessionExpired');
  }

  /** For an unreadable month, returns only its visits in the journal. */
  async readVisits(transaction: Transaction, month: Month): Promise<readonly StoredVisit[]> {
    if (!this.unreadableMonths.has(month)) {
      const visits = await transaction.readMonth(month).catch(ignoreReadError);
      if (visits) return visits;
      this.unreadableMonths.add(month);
    }
    return transaction.state.journal.filter((visit) => getMonth(visit.localDate) === month);
  }

  private throwIfCancelled(): void {
    if (this.isCancelled) throw new Error(`The account state changed: userId=${this.userId}`);
  }
}
