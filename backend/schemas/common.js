import { z } from 'zod';
import { integer, MAX_LIST, optional, text } from '../../domain/shapes.js';
import { TABLES } from '../../domain/tables/index.js';

// Reply shapes describe the API in OpenAPI; replies are not checked against them as they are sent.

const FIELD_SHAPES = {
  id: z.guid(),
  text: z.string(),
  integer: z.int(),
  number: z.number(),
  decimal: z.string().describe('An exact decimal'),
  boolean: z.boolean(),
  date: z.iso.date(),
  instant: z.iso.datetime(),
  list: z.array(z.unknown()),
  object: z.looseObject({}),
};

export function recordShape(table) {
  const fields = Object.entries(TABLES[table].fields).map(([name, type]) => {
    const shape = FIELD_SHAPES[type.replace('?', '')];
    return [name, type.endsWith('?') ? shape.nullable() : shape];
  });
  return z.looseObject({ id: z.guid(), companyId: z.guid(), version: z.int(), ...Object.fromEntries(fields) });
}

export const pageShape = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });
export const notices = z.array(z.object({ code: z.string(), message: z.string() }));

export const errorShape = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});

export const pageQuery = { cursor: optional(text(2000)), limit: integer(1, MAX_LIST).default(50) };

/** A yes or no in a query string. */
export const queryFlag = optional(z.stringbool());
