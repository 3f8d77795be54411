import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { sqliteUpkeep } from './sqliteUpkeep.js';

const DECODERS = { boolean: (value) => value === 1, json: JSON.parse };

function encode(value) {
  if (typeof value === 'boolean') return Number(value);
  return value !== null && typeof value === 'object' ? JSON.stringify(value) : value;
}

/** Makes rows from value arrays, which is quicker than the library's own objects, and decodes by declared column type. */
function rowReader(statement) {
  const columns = statement.raw().columns();
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  const names = columns.map(({ name }) => name);
  const decoders = columns.map(({ type }) => DECODERS[type]);
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) {
      const value = values[index];
      if (value !== null) row[names[index]] = decoders[index] ? decoders[index](value) : value;
    }
    return row;
  };
}

class Handle {
  #statements = new LRUCache({ max: 500 });

  constructor(file, options) {
    this.database = new Database(file, options);
  }

  prepare(sql) {
    let prepared = this.#statements.get(sql);
    if (!prepared) {
      const statement = this.database.prepare(sql);
      prepared = { statement, toRow: statement.reader && rowReader(statement) };
      this.#statements.set(sql, prepared);
    }
    return prepared;
  }

  run(sql, parameters = []) {
    const { statement, toRow } = this.prepare(sql);
    const values = parameters.map(encode);
    if (toRow) return { rows: statement.all(values).map(toRow) };
    return { rows: [], numAffectedRows: BigInt(statement.run(values).changes) };
  }
}

/**
 * One writer, taken in turns, and readers that see only what is committed and never wait for it.
 * An in-memory database has no second handle, so there everything takes its turn at the writer.
 */
class SqliteDriver {
  #turn = Promise.resolve();

  constructor(file) {
    this.file = file;
    this.writer = new Handle(file);
    this.writer.database.exec('pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on');
    this.reader = file === ':memory:' ? null : new Handle(file, { readonly: true });
  }

  /** Gives the function that ends the turn. */
  async #takeTurn() {
    const previous = this.#turn;
    let end;
    this.#turn = new Promise((resolve) => (end = resolve));
    await previous;
    return end;
  }

  async #runAlone(sql, parameters) {
    if (this.reader && /^(select|with)/i.test(sql) && this.reader.prepare(sql).statement.readonly) {
      return this.reader.run(sql, parameters);
    }
    const endTurn = await this.#takeTurn();
    try {
      return this.writer.run(sql, parameters);
    } finally {
      endTurn();
    }
  }

  async acquireConnection() {
    const connection = {
      handle: null,
      executeQuery: async ({ sql, parameters }) =>
        connection.handle ? connection.handle.run(sql, parameters) : this.#runAlone(sql, parameters),
    };
    return connection;
  }

  async beginTransaction(connection, { accessMode }) {
    if (accessMode === 'read only' && this.reader) {
      const handle = new Handle(this.file, { readonly: true });
      Object.assign(connection, { handle, end: () => handle.database.close() });
      handle.run('begin');
    } else {
      Object.assign(connection, { end: await this.#takeTurn(), handle: this.writer });
      this.writer.run('begin immediate');
    }
  }

  async commitTransaction(connection) {
    connection.handle.run('commit');
    this.#finish(connection);
  }

  async rollbackTransaction(connection) {
    this.#finish(connection);
  }

  async releaseConnection(connection) {
    this.#finish(connection);
  }

  #finish(connection) {
    const { handle, end } = connection;
    if (!handle) return;
    connection.handle = null;
    try {
      // SQLite has already rolled back by itself after some faults, such as a full disk.
      if (handle.database.inTransaction) handle.run('rollback');
    } finally {
      end();
    }
  }

  async init() {}

  async destroy() {
    await this.#takeTurn();
    this.reader?.database.close();
    this.writer.database.close();
  }
}

export function openSqlite(file) {
  const driver = new SqliteDriver(file);
  const db = new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (owner) => new SqliteIntrospector(owner),
    },
  });
  return {
    ...sqliteUpkeep(driver.writer.database),
    kind: 'sqlite',
    db,
    textType: 'text',
    placeholder: () => '?',
    // There is one writer, so all companies share its commits.
    laneOf: () => '',
    // One process serves an embedded database, so there is nobody to tell.
    notify() {},
    async listen() {},
    close: () => db.destroy(),
  };
}
