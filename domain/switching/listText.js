import { DateTime } from 'luxon';
import { flagsOfList, LINE_KINDS, lineDetails, lineSpot, sectionsOf } from './lines.js';

export const serviceDayName = (date) => DateTime.fromISO(date, { locale: 'en-US' }).toFormat('cccc d LLLL yyyy');

/** The words of a switch list, which its text, its PDF and its e-mail all use. */
export function listWording(records, list) {
  const yard = records.get('yards', list.yardId);
  return {
    title: `Switch list for ${serviceDayName(list.serviceDate)}`,
    place: `${records.company.name}, ${yard.name}`,
    railroad: yard.railroadName && `To: ${yard.railroadName}`,
    note: list.note,
    flags: flagsOfList(records, list).map(
      (flag) => `Blue flag on ${flag.trackName} (${flag.owner}): to be cleared before the track is worked`,
    ),
    sections: sectionsOf(list.lines),
  };
}

export function listText(records, list) {
  const { title, place, railroad, note, flags, sections } = listWording(records, list);
  const lineText = (line) =>
    `  ${LINE_KINDS[line.kind].label.toUpperCase().padEnd(7)}${line.carNumber.padEnd(13)}` +
    [lineSpot(line), lineDetails(line)].filter(Boolean).join(' - ');
  const blocks = [
    [title, place, railroad],
    [note],
    flags,
    ...sections.map((section) => [section.title, ...section.lines.map((line) => lineText(line).trimEnd())]),
  ];
  const paragraphs = blocks.map((block) => block.filter(Boolean).join('\n')).filter(Boolean);
  return `${paragraphs.join('\n\n')}\n`;
}
