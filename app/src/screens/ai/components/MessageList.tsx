import type { ChatMessage } from '@moonwren/core';
import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice, Panel, Typography } from '@components/ui';
import { CORNER, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { describeAiFailure } from '../describeAiFailure';
import type { Question } from '../hooks/useQuestion';
import { Disclaimer } from './Disclaimer';
import { MarkdownText } from './MarkdownText';
import { WaitingIndicator } from './WaitingIndicator';

type MessageItem = Pick<ChatMessage, 'role' | 'text'>;

interface MessageListProps {
  messages: readonly ChatMessage[];
  question: Question;
}

function ChatMessageView({ role, text }: MessageItem) {
  const { t } = useTranslation('ai');
  const styles = useStyles();
  return role === 'user' ? (
    <View style={[styles.item, styles.question]}>
      <Typography selectable>{text}</Typography>
    </View>
  ) : (
    <Panel role="article" aria-label={t('chat.answer')} style={styles.item}>
      <MarkdownText text={text} />
    </Panel>
  );
}

function RequestStatus({ question: { error, submitQuestion } }: { question: Question }) {
  const { t } = useTranslation(['ai', 'common']);
  const styles = useStyles();
  return error ? (
    <Notice
      accent="warning"
      title={describeAiFailure(error)}
      message={t('failure.questionKept')}
      action={{ label: t('common:retry'), onPress: submitQuestion }}
    />
  ) : (
    <Panel style={styles.pendingAnswer}>
      <WaitingIndicator message={t('chat.waiting')} />
    </Panel>
  );
}

/** Scrolls to the request's status, or else to the latest question so that its answer starts in view. */
export function MessageList({ messages, question }: MessageListProps) {
  const { sentText, error } = question;
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const canScroll = useIsFocused() && isLoaded;
  const items = useMemo<readonly MessageItem[]>(
    () => (sentText === undefined ? messages : [...messages, { role: 'user', text: sentText }]),
    [messages, sentText],
  );
  const questionIndex = items.map(({ role }) => role).lastIndexOf('user');
  useEffect(() => {
    if (canScroll && sentText !== undefined) {
      listRef.current?.scrollToEnd({ animated: false });
    } else if (canScroll) {
      void listRef.current?.scrollToIndex({ index: questionIndex, animated: false });
    }
  }, [canScroll, questionIndex, sentText, error]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={({ item }) => <ChatMessageView role={item.role} text={item.text} />}
      getItemType={({ role }) => role}
      ListHeaderComponent={<Disclaimer position="content" />}
      ListFooterComponent={sentText === undefined ? null : <RequestStatus question={question} />}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  item: { marginBottom: SPACE.medium },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.medium,
    borderRadius: CORNER.card,
    borderBottomRightRadius: SPACE.tiny,
    backgroundColor: palette.accents.brand.tint,
  },
  pendingAnswer: { alignSelf: 'flex-start' },
}));
