import {
  countSymptomsByPhase,
  getPatternStart,
  MIN_PATTERN_CYCLE_COUNT,
  type CalendarDate,
  type PatternSummary,
} from '@moonwren/core';
import { eq } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Transaction } from '../database/database';
import { patternSummaries } from '../database/tables';
import { lockUserScope } from '../scopes/scopes';
import { runWithQuota, type AiContext } from './modelRequests';
import { buildPatternsPrompt, parseStatements } from './prompts';
import { listDayLogs, readCycleHistory } from './userRecords';

async function saveSummary(
  transaction: Transaction,
  userId: string,
  summary: Required<PatternSummary>,
): Promise<void> {
  await lockUserScope(transaction, userId);
  await transaction.orm
    .insert(patternSummaries)
    .values({ userId, ...summary })
    .onConflictDoUpdate({ target: patternSummaries.userId, set: summary });
}

/** Calls the model once per cycle. With too few cycles, the summary has no statements. */
export async function summarizePatterns(
  context: AiContext,
  userId: string,
  today: CalendarDate,
): Promise<PatternSummary> {
  const { orm, runTransaction } = context.database;
  const history = await readCycleHistory(orm, userId, today);
  const dayLogs = await listDayLogs(orm, userId, getPatternStart(history));
  const counts = countSymptomsByPhase(history, dayLogs);
  const { cycleCount } = counts;
  const cycleStart = history.cycles.at(-1)?.start;
  const isUserRow = eq(patternSummaries.userId, userId);
  if (cycleStart === undefined || cycleCount < MIN_PATTERN_CYCLE_COUNT) {
    await orm.delete(patternSummaries).where(isUserRow);
    return { cycleCount, statements: [] };
  }
  const [cachedRow] = await orm.select().from(patternSummaries).where(isUserRow);
  if (cachedRow?.cycleStart === cycleStart) {
    return omit(cachedRow, ['userId']);
  }
  const statements = await runWithQuota(context, userId, async () =>
    parseStatements(await context.languageModel.generateReply(buildPatternsPrompt(counts))),
  );
  const summary = { cycleStart, cycleCount, statements };
  await runTransaction((transaction) => saveSummary(transaction, userId, summary));
  return summary;
}
