import { z } from 'zod';

import { DAY_MS, MINUTE_MS } from '@/constants/limits';

/** ISO 8601 with the device's UTC offset: `2026-03-02T08:00:00.000+01:00`. */
export type Timestamp = string;
/** `YYYY-MM-DD` */
export type LocalDate = string;
/** `YYYY-MM` */
export type Month = string;

export const timestampSchema = z.iso.datetime({ offset: true });
/** The output of `toISOString()`. The fixed width makes string order equal to time order. */
export const utcTimestampSchema = z.iso.datetime({ precision: 3 });
export const localDateSchema = z.iso.date();

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

export function createTimestamp(epochMs: number, utcOffsetMinutes: number): Timestamp {
  const wallClock = new Date(epochMs + utcOffsetMinutes * MINUTE_MS).toISOString().slice(0, -1);
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const magnitude = Math.abs(utcOffsetMinutes);
  return `${wallClock}${sign}${padTwoDigits(Math.floor(magnitude / 60))}:${padTwoDigits(magnitude % 60)}`;
}

/** Returns a `Date` whose UTC fields equal the wall-clock fields of `timestamp`. */
export function getWallClock(timestamp: Timestamp): Date {
  return new Date(timestamp.replace(/[+-]\d\d:\d\d$/, 'Z'));
}

export function getUtcOffsetMinutes(timestamp: Timestamp): number {
  return (getWallClock(timestamp).getTime() - Date.parse(timestamp)) / MINUTE_MS;
}

/** Keeps the UTC offset of `timestamp`. */
export function addMilliseconds(timestamp: Timestamp, durationMs: number): Timestamp {
  return createTimestamp(Date.parse(timestamp) + durationMs, getUtcOffsetMinutes(timestamp));
}

/** Negative when `end` is before `start`. */
export function getElapsedMs(start: Timestamp, end: Timestamp): number {
  return Date.parse(end) - Date.parse(start);
}

export const toUtcTimestamp = (timestamp: Timestamp) => new Date(timestamp).toISOString();
export const getLocalDate = (timestamp: Timestamp): LocalDate => timestamp.slice(0, 10);
export const getMonth = (localDate: LocalDate): Month => localDate.slice(0, 7);
export const getYear = (dateOrMonth: LocalDate | Month) => Number(dateOrMonth.slice(0, 4));
/** 0 for January. */
export const getMonthIndex = (dateOrMonth: LocalDate | Month) =>
  Number(dateOrMonth.slice(5, 7)) - 1;

export function listMonthsOfYear(year: number): Month[] {
  return Array.from({ length: 12 }, (_, monthIndex) => `${year}-${padTwoDigits(monthIndex + 1)}`);
}

export function addDays(localDate: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString());
}

/** Both bounds are inclusive. */
export function listDates(firstDate: LocalDate, lastDate: LocalDate): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) dates.push(date);
  return dates;
}
