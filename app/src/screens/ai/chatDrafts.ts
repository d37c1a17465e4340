import { createRecordId } from '@moonwren/core';
import type { UserSession } from '@services/types';

export const CHAT_DRAFTS_KEY = 'chatDrafts';

/** A question that has no answer yet. It is stored on this device only, one per thread. */
export interface ChatDraft {
  threadId: string;
  /** Changes with `text`, so the server recognizes only an identical question as a retry. */
  messageId: string;
  text: string;
  /** The `question` route parameter that the thread was opened with. */
  prefill?: string;
}

/** Latest edit first. */
function readDrafts({ devicePreferences }: UserSession): ChatDraft[] {
  return (devicePreferences.getState().values[CHAT_DRAFTS_KEY] ?? []) as ChatDraft[];
}

function listOtherDrafts(session: UserSession, threadId: string): ChatDraft[] {
  return readDrafts(session).filter((draft) => draft.threadId !== threadId);
}

export function saveDraft(session: UserSession, draft: ChatDraft): void {
  const drafts = [draft, ...listOtherDrafts(session, draft.threadId)];
  session.devicePreferences.getState().setValue(CHAT_DRAFTS_KEY, drafts);
}

export function deleteDraft(session: UserSession, threadId: string): void {
  session.devicePreferences
    .getState()
    .setValue(CHAT_DRAFTS_KEY, listOtherDrafts(session, threadId));
}

/** Returns the thread id of an unanswered first question that began as `prefill`, or else a new id. */
export function resolveNewThreadId(session: UserSession, prefill: string | undefined): string {
  const unsentDraft = readDrafts(session).find(
    (draft) =>
      draft.prefill === prefill && !session.database.getRecord('chatThreads', draft.threadId),
  );
  return unsentDraft?.threadId ?? createRecordId();
}
