import {
  buildCycleHistory,
  resolveCycleSettings,
  type CalendarDate,
  type ChatMessage,
  type CollectionName,
  type CycleHistory,
  type DayLog,
  type RecordOf,
} from '@moonwren/core';
import { and, desc, eq, gte, sql, type SQL } from 'drizzle-orm';
import type { Orm } from '../database/database';
import { records } from '../database/tables';

/** Above any real history; they bound the work that one request does on the event loop. */
const MAX_PERIOD_COUNT = 1000;
const MAX_PREGNANCY_COUNT = 50;
const MAX_DAY_LOG_COUNT = 2000;

function selectField(name: string): SQL {
  return sql`${records.document} ->> ${name}`;
}

/** Returns the user's undeleted records, latest write first. */
async function listUserRecords<Name extends CollectionName>(
  orm: Orm,
  userId: string,
  collection: Name,
  { condition, limit }: { condition?: SQL; limit?: number } = {},
): Promise<RecordOf<Name>[]> {
  const query = orm
    .select({ document: records.document })
    .from(records)
    .where(
      and(
        eq(records.scopeId, userId),
        eq(records.collection, collection),
        eq(selectField('deleted'), 'false'),
        condition,
      ),
    )
    .orderBy(desc(records.sequence));
  const rows = await (limit === undefined ? query : query.limit(limit));
  return rows.map(({ document }) => document as RecordOf<Name>);
}

export async function readCycleHistory(
  orm: Orm,
  userId: string,
  today: CalendarDate,
): Promise<CycleHistory> {
  return buildCycleHistory({
    periods: await listUserRecords(orm, userId, 'periods', { limit: MAX_PERIOD_COUNT }),
    pregnancies: await listUserRecords(orm, userId, 'pregnancies', { limit: MAX_PREGNANCY_COUNT }),
    settings: resolveCycleSettings(userId, await listUserRecords(orm, userId, 'cycleSettings')),
    today,
  });
}

export function listDayLogs(orm: Orm, userId: string, firstDate: CalendarDate): Promise<DayLog[]> {
  const condition = gte(selectField('date'), firstDate);
  return listUserRecords(orm, userId, 'dayLogs', { condition, limit: MAX_DAY_LOG_COUNT });
}

/** Returns the thread's last `limit` messages (default: all), oldest first. */
export async function listThreadMessages(
  orm: Orm,
  userId: string,
  threadId: string,
  limit?: number,
): Promise<ChatMessage[]> {
  const condition = eq(selectField('threadId'), threadId);
  return (await listUserRecords(orm, userId, 'chatMessages', { condition, limit })).reverse();
}
