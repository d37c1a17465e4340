import { addMilliseconds, type ChatMessage, type ChatThread } from '@moonwren/core';
import { useMemo } from 'react';
import { useRecords } from '@hooks/useRecords';

/** Oldest first. */
export function useThreadMessages(thread: ChatThread | undefined): ChatMessage[] {
  const to = thread?.lastMessageAt && addMilliseconds(thread.lastMessageAt, 1);
  const messages = useRecords(
    'chatMessages',
    thread ? { from: thread.createdAt, to } : { limit: 0 },
  );
  return useMemo(
    () => messages.filter(({ threadId }) => threadId === thread?.id).reverse(),
    [messages, thread?.id],
  );
}
