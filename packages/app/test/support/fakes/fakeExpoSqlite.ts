// Stands in for expo-sqlite, with the part of its API that Drizzle calls, on sql.js.
import initSqlJs from "sql.js";

/** The statements that have been prepared and not finalized. */
export const openStatements = new Set();

function prepareStatement(sqlite, sql) {
  const statement = sqlite.prepare(sql);
  openStatements.add(statement);

  function executeStatement(parameters) {
    statement.bind(parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.get());
    return { changes: sqlite.getRowsModified(), getAllSync: () => rows };
  }

  return {
    executeSync: executeStatement,
    executeForRawResultSync: executeStatement,
    finalizeSync() {
      statement.free();
      openStatements.delete(statement);
    },
  };
}

export async function openDatabaseAsync() {
  const sqlite = new (await initSqlJs()).Database();
  return {
    execAsync: async (sql) => sqlite.run(sql),
    prepareSync: (sql) => prepareStatement(sqlite, sql),
  };
}
