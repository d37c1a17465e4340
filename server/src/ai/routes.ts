import {
  addDays,
  chatRequestSchema,
  countDaysBetween,
  idSchema,
  patternsRequestSchema,
  toLocalDate,
  type CalendarDate,
  type Instant,
  type PatternSummary,
} from '@moonwren/core';
import { clamp } from 'es-toolkit';
import { Router, type RequestHandler } from 'express';
import { z } from 'zod';
import { getUserId } from '../auth/middleware';
import { requirePremium } from '../billing/entitlements';
import type { ServerContext } from '../context';
import { parseInput, readJsonBody } from '../http/input';
import { answerQuestion } from './chat';
import { createRequestCoalescer, requireLanguageModel } from './modelRequests';
import { summarizePatterns } from './patterns';
import { deleteThread, type Exchange } from './threads';

const threadParametersSchema = z.object({ id: idSchema });

/** Clamps `deviceDate` to within a day of the server's date, which allows for time zones. */
function resolveToday(deviceDate: CalendarDate | undefined, now: Instant): CalendarDate {
  const serverDate = toLocalDate(now);
  return addDays(serverDate, clamp(countDaysBetween(serverDate, deviceDate ?? serverDate), -1, 1));
}

export function createAiRouter(context: ServerContext): Router {
  const { database } = context;
  const router = Router();
  const coalesceQuestion = createRequestCoalescer<Exchange>();
  const coalescePatterns = createRequestCoalescer<PatternSummary>();
  const checkPremium: RequestHandler = async (_request, response, next) => {
    await requirePremium(database, getUserId(response));
    next();
  };

  router.post('/ai/chat', checkPremium, readJsonBody(), async (request, response) => {
    const userId = getUserId(response);
    const aiContext = requireLanguageModel(context);
    const input = parseInput(chatRequestSchema, request.body);
    const today = resolveToday(input.date, database.getNow());
    const exchange = await coalesceQuestion([userId, input.messageId, input.text], () =>
      answerQuestion(aiContext, userId, input, today),
    );
    response.json(exchange);
  });

  router.post('/ai/patterns', checkPremium, readJsonBody(), async (request, response) => {
    const userId = getUserId(response);
    const aiContext = requireLanguageModel(context);
    const { date } = parseInput(patternsRequestSchema, request.body);
    const today = resolveToday(date, database.getNow());
    const summary = await coalescePatterns([userId, today], () =>
      summarizePatterns(aiContext, userId, today),
    );
    response.json(summary);
  });

  router.delete('/ai/threads/:id', async (request, response) => {
    const { id } = parseInput(threadParametersSchema, request.params);
    await database.runTransaction((transaction) =>
      deleteThread(transaction, getUserId(response), id),
    );
    response.status(204).end();
  });

  return router;
}
