import { CHAT_CONTEXT_DAY_COUNT } from '@moonwren/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, GlyphButton, LoadingView, Screen } from '@components/ui';
import { useRecord } from '@hooks/useRecords';
import { useSession } from '@hooks/useServices';
import type { RouteProps } from '@navigation/types';
import { resolveNewThreadId } from './chatDrafts';
import { Composer } from './components/Composer';
import { Disclaimer } from './components/Disclaimer';
import { MessageList } from './components/MessageList';
import { useDeleteThread } from './hooks/useDeleteThread';
import { useQuestion, type QuestionOptions } from './hooks/useQuestion';
import { useThreadMessages } from './hooks/useThreadMessages';

function Chat(props: QuestionOptions) {
  const { t } = useTranslation('ai');
  const thread = useRecord('chatThreads', props.threadId);
  const messages = useThreadMessages(thread);
  const question = useQuestion(props);
  const confirmDeletion = useDeleteThread(props.threadId);
  const hasMessages = messages.length > 0 || question.sentText !== undefined;

  const deleteButton = (thread || question.hasDraft) && (
    <GlyphButton
      icon={Trash}
      label={t('deletion.action')}
      disabled={question.isPending}
      onPress={confirmDeletion}
    />
  );
  const placeholder = thread ? (
    <LoadingView />
  ) : (
    <EmptyView
      icon={Sparkles}
      title={t('chat.emptyTitle')}
      message={t('chat.privacy', { count: CHAT_CONTEXT_DAY_COUNT })}
    />
  );
  return (
    <Screen
      title={t('title')}
      accessory={deleteButton}
      header={<Disclaimer position="header" />}
      footer={<Composer question={question} />}
      scrollable={!hasMessages}>
      {hasMessages ? (
        <MessageList messages={messages} question={question} />
      ) : (
        <>
          <Disclaimer position="content" />
          {placeholder}
        </>
      )}
    </Screen>
  );
}

export function ChatScreen({ route: { params }, navigation }: RouteProps<'Chat'>) {
  const session = useSession();
  const threadId = useMemo(
    () => params?.threadId ?? resolveNewThreadId(session, params?.question),
    [params, session],
  );
  return (
    <Chat
      key={threadId}
      threadId={threadId}
      prefill={params?.question}
      onThreadReplaced={(newThreadId) => navigation.setParams({ threadId: newThreadId })}
    />
  );
}
