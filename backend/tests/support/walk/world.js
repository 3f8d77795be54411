import { createRandom } from '../../../../scripts/lib/random.js';
import { samplePhoto } from '../photos.js';
import { allRows } from '../installation.js';
import { send, validInput } from './operations.js';

const CAR_LIST = new Blob(['Car,Arrived\nWALK 1001,2026-01-13 08:00\nWALK 1002,\n']);
const TRIES_TO_CREATE = 25;

/** One company's rows, from every table that has a `companyId`. */
export async function rowsOfCompany(app, companyId) {
  const tables = Object.entries(await allRows(app.database));
  return Object.fromEntries(tables.map(([table, rows]) => [table, rows.filter((row) => row.companyId === companyId)]));
}

const camelCase = (segment) => segment.replace(/-(\w)/g, (match, letter) => letter.toUpperCase());

/** The ids that a company has, and which of them a place in a request is meant for. */
class World {
  #listed = new Map();
  #tables = new Map();

  constructor(app, demo, seed, photo) {
    Object.assign(this, { app, demo, url: demo.url, random: createRandom(seed), photo });
  }

  async readIds(operations) {
    const { admin } = this.demo.as;
    this.#tables.clear();
    this.rows = await rowsOfCompany(this.app, this.demo.company.id);
    const idsOf = (rows) => rows.map(({ id }) => id).filter((id) => id && id !== admin.user.id);
    this.ids = Object.fromEntries(Object.entries(this.rows).map(([table, rows]) => [table, idsOf(rows)]));
    this.ids.actions = this.rows.railcarEvents.map(({ actionId }) => actionId);
    // A list's address is not always its table's name.
    for (const { path } of operations.filter(({ name }) => /^GET \/[\w-]+$/.test(name))) {
      this.#listed.set(path.slice(1), (await admin.request('GET', path)).body.items?.[0]?.id);
    }
  }

  /** The tables that an id at `place` may be from: told by the path, by columns of that name, or else all of them. */
  tablesFor({ path }, place) {
    const field = place.findLast((key) => typeof key === 'string');
    const segment = place[0] === 'params' && new RegExp(`([\\w-]+)/:${field}`).exec(path)[1];
    const key = segment || field;
    return this.#tables.get(key) ?? this.#tables.set(key, this.#findTables(segment, field)).get(key);
  }

  #findTables(segment, field) {
    const column = field.replace(/s$/, '');
    const examples = new Set(
      segment
        ? [this.#listed.get(segment)]
        : Object.values(this.rows)
            .flat()
            .map((row) => row[column]),
    );
    const tables = Object.keys(this.ids).filter((table) => this.ids[table].length);
    const fitting = tables.filter(
      (table) =>
        table === (segment ? camelCase(segment) : column.replace(/Id$/, 's')) ||
        this.ids[table].some((id) => examples.has(id)),
    );
    return fitting.length ? fitting : tables;
  }

  inputFor(operation, wanted) {
    const { random, url } = this;
    const idFor = (place) => random.pick(this.ids[random.pick(this.tablesFor(operation, place))]);
    const upload = () => (operation.path.includes('import') ? CAR_LIST : this.photo);
    return validInput(operation, { random, url, idFor, upload }, wanted);
  }
}

/** A demo yard, to which each route that makes records has been asked to add one, so that few tables are empty. */
export async function worldOf(app, demo, operations, seed) {
  const world = new World(app, demo, seed, await samplePhoto());
  await world.readIds(operations);
  for (const operation of operations.filter(({ creates, path }) => creates && !/^\/(auth|companies)/.test(path))) {
    for (let tries = 0; tries < TRIES_TO_CREATE; tries++) {
      if ((await send(demo.as.admin, operation, world.inputFor(operation))).status === 201) break;
    }
  }
  await world.readIds(operations);
  return world;
}
