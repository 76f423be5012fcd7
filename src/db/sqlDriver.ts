export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export interface SqlDriver {
  openConnection(): Promise<SqlConnection>;
  /** Removes the database's files. The connection is closed first. */
  deleteDatabase(): Promise<void>;
}
