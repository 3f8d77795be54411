import { sql } from 'kysely';

const OTHER_TYPES = {
  integer: 'integer',
  counter: 'bigint',
  number: 'double precision',
  boolean: 'boolean',
  list: 'json',
  object: 'json',
};

/**
 * Short forms for migrations. A column is a type as in domain/tables, with "?" when it allows null.
 * In a company's table, "id -> yards" refers to a record of the same company, so the database itself keeps companies apart.
 */
export function schemaBuilder(db, textType) {
  async function table(name, columns, primaryKey = ['id']) {
    let builder = db.schema.createTable(name);
    for (const [column, description] of Object.entries(columns)) {
      const [, type, nullable, target] = /^(\w+)(\?)?(?: -> (\w+))?$/.exec(description);
      builder = builder.addColumn(column, sql.raw(OTHER_TYPES[type] ?? textType), (c) => (nullable ? c : c.notNull()));
      if (target) {
        builder = builder.addForeignKeyConstraint(`${name}_${column}_fk`, ['companyId', column], target, [
          'companyId',
          'id',
        ]);
      }
    }
    await builder.addPrimaryKeyConstraint(`${name}_pk`, primaryKey).execute();
  }

  /** `where`, and any column in brackets, is SQL that both databases understand. Such a column needs a `suffix`. */
  async function index(name, columns, { unique = false, where, suffix = columns.join('_') } = {}) {
    let builder = db.schema
      .createIndex(`${name}_${suffix}`)
      .on(name)
      .expression(sql.join(columns.map((column) => (column.startsWith('(') ? sql.raw(column) : sql.id(column)))));
    if (unique) builder = builder.unique();
    await (where ? builder.where(sql.raw(where)) : builder).execute();
  }

  return {
    table,
    index,
    /** A table that domain/tables declares. */
    records: (name, columns) =>
      table(name, { id: 'id', companyId: 'id', version: 'counter', inPlay: 'boolean', ...columns }, [
        'companyId',
        'id',
      ]),
    /** An index within each company. */
    companyIndex: (name, columns, options) => index(name, ['companyId', ...columns], options),
  };
}
