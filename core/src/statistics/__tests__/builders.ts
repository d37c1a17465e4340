import { createRecordId, getDayBounds } from '../..';

const BABY_ID = createRecordId();

export const DATE = '2026-03-10';

/** Parses a local `YYYY-MM-DD HH:mm`, or `HH:mm` on `DATE`. */
export function parseLocalTime(text) {
  return new Date(text.includes(' ') ? text.replace(' ', 'T') : `${DATE}T${text}`).toISOString();
}

export function buildEvent(type, start, fields = {}) {
  return {
    id: createRecordId(),
    babyId: BABY_ID,
    type,
    start: parseLocalTime(start),
    updatedAt: parseLocalTime(start),
    deleted: false,
    ...fields,
  };
}

export function buildTimer(type, start, end, fields = {}) {
  return buildEvent(type, start, { ...(end && { end: parseLocalTime(end) }), ...fields });
}

export const buildSleep = (start, end, fields) => buildTimer('sleep', start, end, fields);

export function buildDayQuery(events, date = DATE, now = '2026-12-31 12:00') {
  return { events, ...getDayBounds(date), now: parseLocalTime(now) };
}
