import type { Sqlite, SqlValue } from '@/services/sqlite';

const TRANSACTION_BOUNDARY = /^(BEGIN|COMMIT|ROLLBACK)\b/;

/** Wraps the device's SQLite so that chosen reads wait or fail, which shows a screen's other states. */
export class InterruptibleSqlite implements Sqlite {
  private pattern: RegExp | null = null;
  private heldReads: Promise<void> = Promise.resolve();
  private releaseHeldReads: () => void = () => undefined;

  constructor(private readonly sqlite: Sqlite) {}

  /**
   * Holds each read whose statement or parameters match `pattern`. Later statements wait behind it.
   * A read inside a transaction is exempt, so that a save completes and the next screen's read is held.
   */
  holdReads(pattern: string): void {
    this.pattern = new RegExp(pattern);
    this.heldReads = new Promise((resolve) => (this.releaseHeldReads = resolve));
  }

  /** Fails the held reads, and each later read that matches. */
  failReads(): void {
    this.releaseHeldReads();
  }

  restoreReads(): void {
    this.pattern = null;
    this.releaseHeldReads();
  }

  deleteFile(fileName: string) {
    return this.sqlite.deleteFile(fileName);
  }

  async openConnection(fileName: string) {
    const connection = await this.sqlite.openConnection(fileName);
    let isInTransaction = false;
    const interruptQuery = async (sql: string, parameters: SqlValue[]) => {
      if (!isInTransaction) {
        await this.interruptRead(sql, parameters);
      }
    };
    return {
      execAsync: (sql: string) => {
        if (TRANSACTION_BOUNDARY.test(sql)) {
          isInTransaction = sql.startsWith('BEGIN');
        }
        return connection.execAsync(sql);
      },
      runAsync: (sql: string, parameters: SqlValue[]) => connection.runAsync(sql, parameters),
      getFirstAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
        await interruptQuery(sql, parameters);
        return connection.getFirstAsync<Row>(sql, parameters);
      },
      getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
        await interruptQuery(sql, parameters);
        return connection.getAllAsync<Row>(sql, parameters);
      },
      closeAsync: () => connection.closeAsync(),
    };
  }

  private async interruptRead(sql: string, parameters: SqlValue[]): Promise<void> {
    if (!this.pattern?.test([sql, ...parameters].join(' '))) {
      return;
    }
    await this.heldReads;
    if (this.pattern) {
      throw new Error(`failReads rejected the statement ${sql}`);
    }
  }
}
