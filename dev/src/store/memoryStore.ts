import { openDb } from '@porchlight/server/store/scoping';
import type { Db, Queries, Scope, Store, TableName, Tables } from '@porchlight/server/store/types';
import { Mutex } from 'async-mutex';
import { authQueries } from './authQueries';
import { browsingQueries } from './browsingQueries';
import { MemoryTable } from './memoryTable';
import { reportQueries } from './reportQueries';
import { studentQueries } from './studentQueries';
import { teamQueries } from './teamQueries';

const QUERIES: { [Name in keyof Queries]: (tables: Tables) => Queries[Name] } = {
  auth: authQueries,
  browsing: browsingQueries,
  reports: reportQueries,
  students: studentQueries,
  team: teamQueries,
};

export function createMemoryStore(): Store {
  const tables = new Map<TableName, Map<string, object>>();
  const oneAtATime = new Mutex();

  function rowsOf(name: TableName) {
    const rows = tables.get(name) ?? new Map<string, object>();
    tables.set(name, rows);
    return rows;
  }

  function scoped(scope: Scope, undoLog?: (() => void)[]): Db {
    const db: Db = openDb(
      (name) => new MemoryTable(rowsOf(name), name, scope, undoLog),
      (feature) => QUERIES[feature](db),
    );
    return db;
  }

  return {
    scoped: (scope) => scoped(scope),
    transaction: (work) =>
      oneAtATime.runExclusive(async () => {
        const undoLog: (() => void)[] = [];
        try {
          return await work((scope) => scoped(scope, undoLog));
        } catch (error) {
          undoLog.reverse().forEach((undo) => undo());
          throw error;
        }
      }),
    ping: async () => {},
    close: async () => tables.clear(),
  };
}
