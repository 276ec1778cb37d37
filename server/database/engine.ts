import type { Db } from './tables';

/** Word that something has changed. It holds only ids: whoever hears it reads the rest from the database. */
export type Notice =
  /** With a user, only that user's own things have changed. */
  | { type: 'project'; projectId: string; userId?: string }
  | { type: 'scene'; projectId: string }
  | { type: 'account'; userId: string }
  /** Notices from other instances may have been missed. */
  | { type: 'gap' };

/** What differs between SQLite and PostgreSQL. */
export interface Engine {
  db: Db;
  /** Other instances may be at work on the same data. */
  isShared: boolean;
  /** Reaches the other instances if, and when, `transaction` commits. */
  tellOthers: (transaction: Db, notices: Notice[]) => Promise<void>;
  hearOthers: (hear: (notice: Notice) => void) => Promise<void>;
  close: () => Promise<void>;
}
