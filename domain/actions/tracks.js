import { z } from 'zod';
import { COMMODITY_KINDS } from '../commodities.js';
import { invalid } from '../errors.js';
import { carsOnTrack, flagsOn, positionOf, spotName, spotsOf, tracksOf } from '../rail/layout.js';
import { spotView, trackView } from '../rail/views.js';
import { OPEN_ENDS } from '../rail/vocabulary.js';
import { choice, flag, id, integer, list, name, optional, text } from '../shapes.js';
import { defineAction, defineUpdate, refuseRepeat } from './define.js';

export const MAX_SPOTS = 200;

const permission = 'setup.manage';
const spotNumber = integer(1, MAX_SPOTS);
const trackName = (records, input) => records.get('tracks', input.id)?.name ?? 'a track';

const trackFields = {
  name,
  spotCount: spotNumber,
  openEnd: choice(OPEN_ENDS).optional(),
  lengthFeet: optional(integer(1, 100_000)),
};

function addMissingSpots(records, track, act, given = []) {
  const existing = records.by('spots', 'trackId', track.id).length;
  for (let position = existing + 1; position <= track.spotCount; position++) {
    const spotId = given[position - 1]?.id ?? act.newId(`spot ${position}`);
    records.add('spots', { id: spotId, trackId: track.id, position });
  }
}

function refuseRepeatedName(records, track) {
  if (!track.retired) refuseRepeat(tracksOf(records, track.yardId), track, 'name', 'Another track has that name');
}

export const addTrack = defineAction({
  route: 'POST /tracks',
  status: 201,
  permission,
  summary: 'Add a track with its spots',
  returns: 'track',
  shape: z.object({
    id: optional(id),
    yardId: id,
    ...trackFields,
    spots: list(z.object({ id }), MAX_SPOTS).optional(),
  }),
  describe: (records, input) => `Add track ${input.name}`,
  apply(records, input, act) {
    records.need('yards', input.yardId);
    const last = Math.max(0, ...records.by('tracks', 'yardId', input.yardId).map((other) => other.sortOrder));
    const track = records.add('tracks', {
      ...input,
      id: input.id ?? act.newId('track'),
      openEnd: input.openEnd ?? 'low',
      sortOrder: last + 1,
    });
    refuseRepeatedName(records, track);
    addMissingSpots(records, track, act, input.spots);
    return trackView(records, track);
  },
});

export const updateTrack = defineUpdate({
  table: 'tracks',
  permission,
  returns: 'track',
  fields: { ...trackFields, retired: flag },
  present: trackView,
  check(records, track, act) {
    refuseRepeatedName(records, track);
    const cars = carsOnTrack(records, track.id);
    if (track.retired && cars.length) throw invalid(`${cars[0].carNumber} still stands on this track`, 'retired');
    if (track.retired && flagsOn(records, track.id).length) throw invalid('A blue flag is up on this track', 'retired');
    const beyond = cars.find((car) => positionOf(records, car) > track.spotCount);
    if (beyond) throw invalid(`${beyond.carNumber} stands on spot ${positionOf(records, beyond)}`, 'spotCount');
    addMissingSpots(records, track, act);
  },
});

export const orderTracks = defineAction({
  route: 'POST /tracks/order',
  permission,
  summary: "Put a yard's tracks in order; those left out follow",
  shape: z.object({ trackIds: list(id).min(1) }),
  describe: () => 'Reorder the tracks',
  apply(records, { trackIds }) {
    const [{ yardId }, ...rest] = trackIds.map((trackId) => records.need('tracks', trackId));
    if (rest.some((track) => track.yardId !== yardId)) throw invalid('Those tracks are in different yards', 'trackIds');
    const ordered = new Set([...trackIds, ...tracksOf(records, yardId).map((track) => track.id)]);
    return { tracks: [...ordered].map((trackId, index) => records.patch('tracks', trackId, { sortOrder: index + 1 })) };
  },
});

const spotFields = {
  label: optional(text(40)),
  outOfService: flag.optional(),
  commodityKinds: list(choice(COMMODITY_KINDS), 10).optional(),
  hazmatAllowed: flag.optional(),
};

export const updateSpot = defineUpdate({
  table: 'spots',
  permission,
  returns: 'spot',
  fields: spotFields,
  present: spotView,
  describe: (records, input) => `Change ${spotName(records, input.id)}`,
});

export const updateSpotRange = defineAction({
  route: 'PATCH /tracks/:id/spots',
  permission,
  summary: 'Change a range of spots at once',
  returns: 'track',
  shape: z.object({ from: spotNumber, to: spotNumber, ...spotFields }),
  describe: (records, input) => `Change spots ${input.from} to ${input.to} of ${trackName(records, input)}`,
  apply(records, { id: trackId, from, to, ...fields }) {
    const track = records.need('tracks', trackId);
    if (from > to) throw invalid('The range ends before it starts', 'to');
    if (to > track.spotCount) throw invalid(`${track.name} has ${track.spotCount} spots`, 'to');
    for (const spot of spotsOf(records, track).slice(from - 1, to)) records.patch('spots', spot.id, fields);
    return trackView(records, track);
  },
});
