import { z } from 'zod';
import { UNITS } from '../commodities.js';
import { invalid } from '../errors.js';
import { AREA_KINDS } from '../goods/vocabulary.js';
import { choice, flag, id, MAX_LIST, name, optional, quantity, text } from '../shapes.js';
import { defineAction, defineCreate, defineUpdate, refuseRepeat } from './define.js';

const permission = 'setup.manage';
const code = text(40);
const capacityFields = { capacity: optional(quantity), capacityUnit: optional(choice(UNITS)) };
const areaFields = { name, kind: choice(AREA_KINDS) };

function checkArea(records, area) {
  records.need('yards', area.yardId);
  refuseRepeat(records.by('areas', 'yardId', area.yardId), area, 'name', 'Another area has that name');
}

export const addArea = defineCreate({
  table: 'areas',
  permission,
  summary: 'Add an area',
  fields: { yardId: id, ...areaFields },
  check: checkArea,
});

export const updateArea = defineUpdate({
  table: 'areas',
  permission,
  summary: 'Change an area',
  fields: areaFields,
  check: checkArea,
});

function checkLocation(records, location) {
  refuseRepeat(
    records.by('locations', 'yardId', location.yardId),
    location,
    'code',
    `This yard already has ${location.code}`,
  );
  if (location.capacity && !location.capacityUnit) throw invalid('Choose the unit of the capacity', 'capacityUnit');
  if (location.retired && records.by('items', 'locationId', location.id).length) {
    throw invalid(`Move the goods out of ${location.code} first`, 'retired');
  }
  return location;
}

const createLocation = (records, fields) =>
  checkLocation(records, records.add('locations', { ...fields, yardId: records.need('areas', fields.areaId).yardId }));

export const addLocation = defineAction({
  route: 'POST /locations',
  status: 201,
  permission,
  summary: 'Add a location',
  returns: 'locations',
  shape: z.object({ id: optional(id), areaId: id, code, ...capacityFields }),
  describe: (records, input) => `Add location ${input.code}`,
  apply: (records, input, act) => createLocation(records, { ...input, id: input.id ?? act.newId('location') }),
});

/** gives. */
function codesBetween(firstCode, lastCode) {
  const [first, last] = [firstCode, lastCode].map((typed) => /^(.*?)(\d{1,9})$/.exec(typed));
  if (!first) throw invalid('End the code with a number, like R-01', 'code');
  const [, prefix, digits] = first;
  if (last?.[1].toLowerCase() !== prefix.toLowerCase())
    throw invalid(`Use the same start, like ${prefix}40`, 'lastCode');
  const length = last[2] - digits + 1;
  if (length < 1) throw invalid('The range ends before it starts', 'lastCode');
  if (length > MAX_LIST) throw invalid(`At most ${MAX_LIST} at once`, 'lastCode');
  return Array.from({ length }, (_, step) => prefix + String(Number(digits) + step).padStart(digits.length, '0'));
}

export const addLocationRange = defineAction({
  route: 'POST /locations/range',
  status: 201,
  permission,
  summary: 'Add the locations from `code` to `lastCode`, like R-01 to R-40',
  shape: z.object({ areaId: id, code, lastCode: optional(code), ...capacityFields }),
  describe: (records, input) => `Add locations from ${input.code}`,
  apply(records, input, act) {
    const codes = input.lastCode ? codesBetween(input.code, input.lastCode) : [input.code];
    return { locations: codes.map((each) => createLocation(records, { ...input, code: each, id: act.newId(each) })) };
  },
});

export const updateLocation = defineUpdate({
  table: 'locations',
  permission,
  fields: { code, ...capacityFields, retired: flag },
  describe: (records, input) => `Change location ${records.get('locations', input.id)?.code ?? ''}`,
  check: checkLocation,
});
