import {
  buildChatContext,
  getChatContextStart,
  type CalendarDate,
  type ChatRequest,
} from '@moonwren/core';
import { getUserRecord } from '../accounts/userRecord';
import type { Orm } from '../database/database';
import { lockUserScope } from '../scopes/scopes';
import { runWithQuota, type AiContext } from './modelRequests';
import { buildChatPrompt } from './prompts';
import { findExchange, writeExchange, type Exchange } from './threads';
import { listDayLogs, listThreadMessages, readCycleHistory } from './userRecords';

const HISTORY_MESSAGE_COUNT = 20;

async function readChatPrompt(orm: Orm, userId: string, request: ChatRequest, today: CalendarDate) {
  const { mode } = await getUserRecord(orm, userId);
  const cycleHistory = await readCycleHistory(orm, userId, today);
  const dayLogs = await listDayLogs(orm, userId, getChatContextStart(today));
  const messages = await listThreadMessages(orm, userId, request.threadId, HISTORY_MESSAGE_COUNT);
  return buildChatPrompt(buildChatContext(mode, cycleHistory, dayLogs), messages, request.text);
}

/** Stores the question only together with its answer. No connection is held while the model runs. */
export async function answerQuestion(
  context: AiContext,
  userId: string,
  request: ChatRequest,
  today: CalendarDate,
): Promise<Exchange> {
  const { database, languageModel } = context;
  const storedExchange = await findExchange(database.orm, userId, request);
  if (storedExchange) {
    return storedExchange;
  }
  const prompt = await readChatPrompt(database.orm, userId, request, today);
  return runWithQuota(context, userId, async (refundQuota) => {
    const reply = await languageModel.generateReply(prompt);
    const { exchange, isDuplicate } = await database.runTransaction(async (transaction) => {
      const scope = await lockUserScope(transaction, userId);
      // Another instance may have answered a retry in the meantime.
      const duplicate = await findExchange(transaction.orm, userId, request);
      return {
        exchange: duplicate ?? (await writeExchange(scope, request, reply)),
        isDuplicate: duplicate !== undefined,
      };
    });
    if (isDuplicate) {
      await refundQuota();
    }
    return exchange;
  });
}
