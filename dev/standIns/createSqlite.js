const DIRECTORY = '/databases';

// How react-native-sqlite-storage binds parameters on each platform.
const BINDING_RULES = {
  android(sql, parameters) {
    const isWrite = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
    return [
      sql,
      isWrite ? parameters : parameters.map(value => String(value ?? '')),
    ];
  },
  ios(sql, parameters) {
    let index = 0;
    // sql.js binds whole numbers as integers; adding 0.0 makes them doubles.
    const sqlWithDoubles = sql.replace(/\?/g, () =>
      typeof parameters[index++] === 'number' ? '(? + 0.0)' : '?',
    );
    return [sqlWithDoubles, parameters];
  },
};

function runStatement(database, sql, parameters) {
  const statement = database.prepare(sql);
  try {
    statement.bind(parameters);
    const rows = [];
    let columnNames;
    while (statement.step()) {
      columnNames ??= statement.getColumnNames();
      const values = statement.get();
      rows.push(
        Object.fromEntries(
          columnNames.map((name, index) => [name, values[index]]),
        ),
      );
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * The `sqlite` service on real SQLite. `engine` is a loaded sql.js module. An
 * open database lives in memory and reaches `disk` when it closes, or when the
 * `flush` passed to `onCommit(flush)` is called.
 */
export function createSqlite({ engine, disk, platform = 'android', onCommit }) {
  const openConnections = new Set();
  const control = {
    statementCount: 0,
    statementDurationMs: 0,
    shouldFailNextWrite: false,
    shouldPersistCommits: true,
    /** Leaves on disk only what was committed, as the end of a process does. */
    closeAll: () =>
      Promise.all([...openConnections].map(connection => connection.close())),
  };

  async function openDatabase(fileName) {
    const path = `${DIRECTORY}/${fileName}`;
    if (!disk.hasFile(path)) {
      await disk.putBytes(path, new Uint8Array());
    }
    const database = new engine.Database(disk.readBytes(path).slice());
    let isInTransaction = false;
    let isDirty = false;

    async function flush() {
      if (isDirty && !isInTransaction) {
        isDirty = false;
        const bytes = new Uint8Array(database.export());
        // export() reopens the database, which resets its pragmas.
        database.exec('PRAGMA foreign_keys = ON');
        await disk.putBytes(path, bytes);
      }
    }

    const connection = {
      async execute(sql, parameters = []) {
        if (!openConnections.has(connection)) {
          throw new Error(`Database ${fileName} is closed`);
        }
        if (control.shouldFailNextWrite && sql === 'COMMIT') {
          control.shouldFailNextWrite = false;
          throw new Error('database or disk is full (code 13 SQLITE_FULL)');
        }
        const startMs = performance.now();
        const rows = runStatement(
          database,
          ...BINDING_RULES[platform](sql, parameters),
        );
        control.statementCount += 1;
        control.statementDurationMs += performance.now() - startMs;
        if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) {
          isInTransaction = sql === 'BEGIN';
        }
        if (sql === 'COMMIT') {
          isDirty = true;
          if (control.shouldPersistCommits) {
            await onCommit?.(flush);
          }
        }
        return rows;
      },
      async close() {
        if (!openConnections.delete(connection)) {
          return;
        }
        if (isInTransaction) {
          database.exec('ROLLBACK');
          isInTransaction = false;
        }
        await flush();
        database.close();
      },
    };
    openConnections.add(connection);
    return connection;
  }

  return { control, sqlite: { directory: DIRECTORY, openDatabase } };
}
