import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { MINUTE_MS } from '@/constants/limits';
import { csvText } from '@/constants/text/csv';
import { visitText } from '@/constants/text/visits';

import { type DayRecord, needsReview } from './counts';
import type { Place } from './place';
import { getUtcOffsetMinutes, getYear, type Timestamp } from './time';
import { getDurationMs, isOpen, listVisitFlags, type Visit } from './visit';

// The format is described in docs/export.md.

type CsvRow = Record<(typeof csvText.headers)[number], string | number | null>;

interface YearCsvOptions {
  year: number;
  /** Every live place, oldest first. Determines the row order and the duplicate-name ordinals. */
  places: readonly Place[];
  dayRecords: readonly DayRecord[];
  usesDecimalComma: boolean;
}

/** Appends an ordinal to each repeated name. Ignores case, as spreadsheet filters do. */
function assignUniqueNames(places: readonly Place[]): Place[] {
  const originalNames = places.map(({ name }) => name.toLowerCase());
  const reservedNames = new Set(originalNames);
  return places.map((place, placeIndex) => {
    let { name } = place;
    if (originalNames.indexOf(name.toLowerCase()) === placeIndex) return place;
    for (let ordinal = 2; reservedNames.has(name.toLowerCase()); ordinal += 1) {
      name = csvText.formatDuplicateName(place.name, ordinal);
    }
    reservedNames.add(name.toLowerCase());
    return { ...place, name };
  });
}

/** `YYYY-MM-DD HH:mm` in the UTC offset of `timestamp`. */
const formatDateTime = (timestamp: Timestamp) => timestamp.slice(0, 16).replace('T', ' ');

function listNotes(visit: Visit, dayRecord: DayRecord, isCounted: boolean): string[] {
  const notes = listVisitFlags(visit).map((flag) => visitText.flags[flag]);
  const offsetChangeMinutes =
    getUtcOffsetMinutes(visit.leftAt ?? visit.arrivedAt) - getUtcOffsetMinutes(visit.arrivedAt);
  if (visit.source === 'manual') notes.push(visitText.allDay);
  if (isOpen(visit)) notes.push(visitText.ongoing);
  if (offsetChangeMinutes !== 0) notes.push(csvText.formatClockChange(offsetChangeMinutes));
  if (needsReview(dayRecord)) notes.push(csvText.needsReview);
  if (visit.confirmed) notes.push(csvText.confirmed);
  if (!isCounted) notes.push(csvText.notCounted[dayRecord.place.mode]);
  return notes;
}

function createRow({ name, address }: Place, dayRecord: DayRecord, visit: Visit): CsvRow {
  const durationMs = getDurationMs(visit);
  const isCounted = dayRecord.countedVisits.includes(visit);
  return {
    place: name,
    address,
    date: visit.localDate,
    arrival: visit.source === 'manual' ? null : formatDateTime(visit.arrivedAt),
    departure: visit.leftAt && formatDateTime(visit.leftAt),
    minutes: durationMs === null ? null : Math.floor(durationMs / MINUTE_MS),
    source: visit.source,
    note: listNotes(visit, dayRecord, isCounted).join(', '),
    counted: Number(isCounted),
  };
}

/** Returns the file content: a byte order mark, the header and one row per visit in `year`. */
export function createYearCsv({ year, places, dayRecords, usesDecimalComma }: YearCsvOptions) {
  const rows = assignUniqueNames(places).flatMap((place) =>
    dayRecords
      .filter((record) => record.place.id === place.id && getYear(record.localDate) === year)
      .sort((left, right) => (left.localDate < right.localDate ? -1 : 1))
      .flatMap((record) => record.visits.map((visit) => createRow(place, record, visit))),
  );
  const table = unparse(
    { fields: [...csvText.headers], data: rows },
    {
      delimiter: usesDecimalComma ? ';' : ',',
      escapeFormulae: true,
      // An importer may split on both delimiters.
      quotes: (value) => /[,;]/.test(String(value)),
    },
  );
  return BYTE_ORDER_MARK + table;
}
