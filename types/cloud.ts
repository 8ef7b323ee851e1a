import type { SyncedRecord } from '@/domain/merge';

export type CollectionName = 'places' | 'visits';

export interface CollectionPath {
  userId: string;
  collectionName: CollectionName;
}

export interface CloudDocument {
  id: string;
  /** The server's commit time, in epoch microseconds. */
  syncedAtUs: number;
  /** Not validated. */
  data: unknown;
}

/** An exclusive lower bound. Without `id`, it excludes every document at `syncedAtUs`. */
export interface PageCursor {
  syncedAtUs: number;
  id?: string;
}

export interface CloudAuth {
  /** Resolves to the user id. */
  signIn(email: string, password: string): Promise<string>;
  /** Also signs in. Resolves to the user id. */
  createAccount(email: string, password: string): Promise<string>;
  /** Also resolves for an address that has no account. */
  sendPasswordReset(email: string): Promise<void>;
  signOut(): Promise<void>;
  /** Resolves to the id of the persisted user if the server still accepts it, otherwise to null. */
  verifySession(): Promise<string | null>;
  reauthenticate(password: string): Promise<void>;
  /** Does not delete the user's documents. */
  deleteUser(): Promise<void>;
}

export interface CloudDatabase {
  /** Ordered by (`syncedAtUs`, `id`). */
  listDocuments(
    path: CollectionPath,
    after: PageCursor,
    pageSize: number,
  ): Promise<CloudDocument[]>;
  countDocuments(path: CollectionPath, after: PageCursor): Promise<number>;
  writeRecord(path: CollectionPath, record: SyncedRecord): Promise<void>;
  /** Deletes up to `batchSize` documents, and resolves to their number. */
  deleteDocuments(path: CollectionPath, batchSize: number): Promise<number>;
}

/** Every request has a timeout, and every rejection is a `CloudError`. */
export type CloudBackend = CloudAuth & CloudDatabase;
