import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { deleteThread } from '@api/services/aiService';
import { useServices, useSession } from '@hooks/useServices';
import { describeRequestFailure } from '@i18n/describeRequestFailure';
import { requestConfirmation } from '@store/confirmationStore';
import { displayToast } from '@store/toastStore';
import { deleteDraft } from '../chatDrafts';

/** Returns a function that deletes the thread and its draft after a confirmation, then goes back. */
export function useDeleteThread(threadId: string) {
  const { t } = useTranslation(['ai', 'common']);
  const { http } = useServices().api;
  const session = useSession();
  const navigation = useNavigation();

  async function applyDeletion(): Promise<void> {
    if (session.database.getRecord('chatThreads', threadId)) {
      await deleteThread(http, threadId);
      await session.syncEngine.syncNow();
    }
    deleteDraft(session, threadId);
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    displayToast({ message: t('deletion.done') });
  }

  return async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await applyDeletion().catch((error: unknown) =>
        displayToast({ message: describeRequestFailure(error), isError: true }),
      );
    }
  };
}
