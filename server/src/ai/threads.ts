import {
  addMilliseconds,
  createThreadTitle,
  deriveRecordId,
  getNextUpdatedAt,
  toTombstone,
  type ChatMessage,
  type ChatRequest,
  type CollectionName,
  type SyncedRecord,
} from '@moonwren/core';
import type { Orm, Transaction } from '../database/database';
import { HttpError } from '../http/errors';
import { findDocument, findRecord, writeRecords, writeServerRecord } from '../scopes/records';
import { lockUserScope, type LockedScope } from '../scopes/scopes';
import { listThreadMessages } from './userRecords';

export interface Exchange {
  question: ChatMessage;
  answer: ChatMessage;
}

function getAnswerId(questionId: string): string {
  return deriveRecordId('chatAnswer', questionId);
}

/** Returns the stored result of `request`. Throws if `request` can no longer be stored. */
export async function findExchange(
  orm: Orm,
  userId: string,
  { threadId, messageId, text }: ChatRequest,
): Promise<Exchange | undefined> {
  if ((await findDocument(orm, userId, 'chatThreads', threadId))?.deleted) {
    throw new HttpError(410, 'thread_deleted', `Thread ${threadId} has been deleted`);
  }
  const question = await findRecord(orm, userId, 'chatMessages', messageId);
  if (!question) {
    return undefined;
  }
  const answer = await findRecord(orm, userId, 'chatMessages', getAnswerId(messageId));
  if (!answer || question.text !== text) {
    throw new HttpError(409, 'message_id_in_use', `messageId ${messageId} has a different text`);
  }
  return { question, answer };
}

/** Appends a question and its answer to the thread, which is created if it does not exist. */
export async function writeExchange(
  scope: LockedScope,
  { threadId, messageId, text }: ChatRequest,
  answerText: string,
): Promise<Exchange> {
  const { orm, now } = scope.transaction;
  const thread = await findRecord(orm, scope.id, 'chatThreads', threadId);
  const previousAt = thread?.lastMessageAt;
  const askedAt = previousAt && previousAt >= now ? addMilliseconds(previousAt, 1) : now;
  const answeredAt = addMilliseconds(askedAt, 1);
  const commonFields = { userId: scope.id, deleted: false };
  const writeMessage = (fields: Pick<ChatMessage, 'id' | 'role' | 'text' | 'createdAt'>) =>
    writeServerRecord(scope, 'chatMessages', { ...commonFields, ...fields, threadId });

  await writeServerRecord(scope, 'chatThreads', {
    ...commonFields,
    id: threadId,
    createdAt: thread?.createdAt ?? askedAt,
    title: thread?.title ?? createThreadTitle(text),
    lastMessageAt: answeredAt,
  });
  return {
    question: await writeMessage({ id: messageId, role: 'user', text, createdAt: askedAt }),
    answer: await writeMessage({
      id: getAnswerId(messageId),
      role: 'assistant',
      text: answerText,
      createdAt: answeredAt,
    }),
  };
}

function createTombstoneChange(collection: CollectionName, record: SyncedRecord) {
  return { collection, record: toTombstone({ ...record, updatedAt: getNextUpdatedAt(record) }) };
}

/** Replaces the thread and its messages with tombstones, without a retention period. */
export async function deleteThread(
  transaction: Transaction,
  userId: string,
  threadId: string,
): Promise<void> {
  const scope = await lockUserScope(transaction, userId);
  const thread = await findRecord(transaction.orm, userId, 'chatThreads', threadId);
  if (thread) {
    const messages = await listThreadMessages(transaction.orm, userId, threadId);
    await writeRecords(scope, [
      createTombstoneChange('chatThreads', thread),
      ...messages.map((message) => createTombstoneChange('chatMessages', message)),
    ]);
  }
}
