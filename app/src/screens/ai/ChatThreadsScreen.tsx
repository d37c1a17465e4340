import { createRecordId, createThreadTitle } from '@moonwren/core';
import { orderBy } from 'es-toolkit';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyView, ListRow, LoadingView, Screen } from '@components/ui';
import { useIsOffline } from '@hooks/useIsOffline';
import { useNow } from '@hooks/useNow';
import { useDatabaseStatus, useRecords } from '@hooks/useRecords';
import { formatDayAndTime } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import type { RouteProps } from '@navigation/types';
import { VirtualListPanel } from '@components/VirtualListPanel';
import { Disclaimer } from './components/Disclaimer';
import { OfflineNotice } from './components/OfflineNotice';
import { useChatDrafts } from './hooks/useChatDrafts';

export function ChatThreadsScreen({ navigation }: RouteProps<'ChatThreads'>) {
  const { t } = useTranslation('ai');
  const now = useNow();
  const isOffline = useIsOffline();
  const isLoaded = useDatabaseStatus((status) => status.hasCompletedPull);
  const threads = useRecords('chatThreads');
  const drafts = useChatDrafts();
  const rows = [
    ...drafts
      .filter(({ threadId }) => !threads.some(({ id }) => id === threadId))
      .map(({ threadId, text }) => ({
        id: threadId,
        title: createThreadTitle(text),
        updatedAt: undefined,
      })),
    ...orderBy(threads, ['updatedAt'], ['desc']),
  ];
  const openThread = (threadId: string) => navigation.navigate('Chat', { threadId });

  const footer = (
    <>
      {isOffline && <OfflineNotice />}
      <ActionButton
        main
        icon={Plus}
        label={t('threads.create')}
        onPress={() => openThread(createRecordId())}
      />
    </>
  );
  const placeholder = isLoaded ? (
    <EmptyView
      icon={MessageCircle}
      title={t('threads.emptyTitle')}
      message={t('threads.emptyMessage')}
    />
  ) : (
    <LoadingView />
  );
  return (
    <Screen
      title={t('title')}
      header={<Disclaimer position="header" />}
      footer={footer}
      scrollable={rows.length === 0}>
      {rows.length === 0 ? (
        <>
          <Disclaimer position="content" />
          {placeholder}
        </>
      ) : (
        <VirtualListPanel
          data={rows}
          ListHeaderComponent={<Disclaimer position="content" />}
          keyExtractor={({ id }) => id}
          renderRow={({ id, title = t('threads.untitled'), updatedAt }) => (
            <ListRow
              title={title}
              summary={joinDetails(
                updatedAt && formatDayAndTime(updatedAt, now),
                drafts.some(({ threadId }) => threadId === id) ? t('threads.draft') : undefined,
              )}
              onPress={() => openThread(id)}
            />
          )}
        />
      )}
    </Screen>
  );
}
