export type SqlValue = string | number | null;

/** One open SQLite connection. */
export interface SqlDriver {
  /** Runs one statement and returns its rows as arrays of column values. */
  runStatement(statement: string, parameters: SqlValue[]): Promise<unknown[][]>;
  /** Runs any number of statements, without parameters or results. */
  runScript(script: string): Promise<void>;
  isInTransaction(): Promise<boolean>;
}
