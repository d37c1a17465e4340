import type { AxiosInstance } from 'axios';
import {
  MODEL_TIMEOUT_MS,
  patternSummarySchema,
  SECOND_MS,
  type CalendarDate,
  type ChatRequest,
  type PatternSummary,
} from '@moonwren/core';

const MODEL_REQUEST_CONFIG = { timeout: MODEL_TIMEOUT_MS + 10 * SECOND_MS };

/** The question and its answer reach the device through sync. */
export async function sendQuestion(http: AxiosInstance, request: ChatRequest): Promise<void> {
  await http.post('/ai/chat', request, MODEL_REQUEST_CONFIG);
}

export async function fetchPatterns(
  http: AxiosInstance,
  date: CalendarDate,
): Promise<PatternSummary> {
  const { data } = await http.post<unknown>('/ai/patterns', { date }, MODEL_REQUEST_CONFIG);
  return patternSummarySchema.parse(data);
}

export async function deleteThread(http: AxiosInstance, threadId: string): Promise<void> {
  await http.delete(`/ai/threads/${threadId}`);
}
