import { useEffect } from 'react';
import { useDevicePreference } from '@hooks/useDevicePreference';
import { useFocusedStore } from '@hooks/useFocusedStore';
import { useSession } from '@hooks/useServices';
import { CHAT_DRAFTS_KEY, deleteDraft, type ChatDraft } from '../chatDrafts';

/** A draft is deleted once its message has synced, which also covers a lost response. */
export function useChatDrafts(): ChatDraft[] {
  const session = useSession();
  const { database } = session;
  const [drafts = []] = useDevicePreference<ChatDraft[]>(CHAT_DRAFTS_KEY);
  const answeredDraft = useFocusedStore(database, () =>
    drafts.find(({ messageId }) => database.getRecord('chatMessages', messageId)),
  );
  useEffect(() => {
    if (answeredDraft) {
      deleteDraft(session, answeredDraft.threadId);
    }
  }, [answeredDraft, session]);
  return drafts.filter((draft) => draft !== answeredDraft);
}
