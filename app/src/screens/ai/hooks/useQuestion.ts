import { createRecordId, toLocalDate } from '@moonwren/core';
import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useState } from 'react';
import { getApiFailure } from '@api/errors';
import { cacheKeys } from '@api/cacheKeys';
import { sendQuestion } from '@api/services/aiService';
import { useOpenPaywall } from '@hooks/usePremium';
import { useServices, useSession } from '@hooks/useServices';
import { requireSync } from '@services/requireSync';
import type { UserSession } from '@services/types';
import { getCurrentInstant } from '@store/clock';
import { displayToast } from '@store/toastStore';
import { deleteDraft, saveDraft, type ChatDraft } from '../chatDrafts';
import { describeAiFailure } from '../describeAiFailure';
import { useChatDrafts } from './useChatDrafts';

export interface QuestionOptions {
  threadId: string;
  prefill?: string;
  /** Called with the id of the new thread that holds the draft if `threadId` has been deleted. */
  onThreadReplaced(threadId: string): void;
}

async function submitDraft(http: AxiosInstance, session: UserSession, draft: ChatDraft) {
  const { threadId, messageId, text } = draft;
  // The server builds the context from its own records.
  if (session.database.getStatus().pendingCount > 0) {
    await requireSync(session);
  }
  await sendQuestion(http, { threadId, messageId, text, date: toLocalDate(getCurrentInstant()) });
  await requireSync(session);
}

/** The thread's unanswered question. Its text and its request both outlive the screen. */
export function useQuestion({ threadId, prefill, onThreadReplaced }: QuestionOptions) {
  const { http } = useServices().api;
  const session = useSession();
  const openPaywall = useOpenPaywall();
  const draft = useChatDrafts().find((each) => each.threadId === threadId);
  const [initialText, setInitialText] = useState(draft ? undefined : prefill);
  const text = draft?.text ?? initialText ?? '';

  const mutationKey = cacheKeys.getChat(threadId);
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: (variables: ChatDraft) => submitDraft(http, session, variables),
  });
  const request = useMutationState<MutationState<void, Error, ChatDraft>>({
    filters: { mutationKey },
  })
    .filter(({ variables }) => variables?.messageId === draft?.messageId)
    .at(-1);

  function updateText(nextText: string): ChatDraft {
    const nextDraft = { threadId, messageId: createRecordId(), text: nextText, prefill };
    setInitialText(undefined);
    if (nextText.trim() === '') {
      deleteDraft(session, threadId);
    } else {
      saveDraft(session, nextDraft);
    }
    return nextDraft;
  }

  function sendDraft(sentDraft: ChatDraft): void {
    mutate(sentDraft, {
      onError(error) {
        const { code } = getApiFailure(error);
        if (code === 'premium_required') {
          openPaywall(() => sendDraft(sentDraft));
        } else if (code === 'thread_deleted') {
          const newThreadId = createRecordId();
          saveDraft(session, { ...sentDraft, threadId: newThreadId });
          deleteDraft(session, threadId);
          displayToast({ message: describeAiFailure(error) });
          onThreadReplaced(newThreadId);
        }
      },
    });
  }

  return {
    text,
    hasDraft: draft !== undefined,
    /** The text of a question whose request is pending or has failed. */
    sentText: request?.variables?.text.trim(),
    isPending: request?.status === 'pending',
    error: request?.error,
    updateText,
    submitQuestion: () => sendDraft(draft ?? updateText(text)),
  };
}

export type Question = ReturnType<typeof useQuestion>;
