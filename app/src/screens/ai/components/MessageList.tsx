import type { ChatMessage } from '@moonwren/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Panel, Typography } from '@components/ui';
import { CORNER, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { MarkdownText } from './MarkdownText';
import { WaitingIndicator } from './WaitingIndicator';

/** An answer has no `text` while it is pending. */
type MessageItem = Pick<ChatMessage, 'role'> & { text?: string };

interface MessageListProps {
  messages: readonly ChatMessage[];
  pendingQuestion?: string;
}

function MessageBubble({ role, text }: MessageItem) {
  const { t } = useTranslation('ai', { keyPrefix: 'chat' });
  const styles = useStyles();
  if (role === 'user') {
    return (
      <View style={[styles.message, styles.question]}>
        <Typography selectable>{text}</Typography>
      </View>
    );
  }
  return text === undefined ? (
    <Panel style={[styles.message, styles.pendingAnswer]}>
      <WaitingIndicator message={t('waiting')} />
    </Panel>
  ) : (
    <Panel role="article" aria-label={t('answer')} style={styles.message}>
      <MarkdownText text={text} />
    </Panel>
  );
}

/** Scrolls to the latest question, so that a long answer is read from its start. */
export function MessageList({ messages, pendingQuestion }: MessageListProps) {
  const listRef = useRef<FlashListRef<MessageItem>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const items = useMemo<readonly MessageItem[]>(
    () =>
      pendingQuestion === undefined
        ? messages
        : [...messages, { role: 'user', text: pendingQuestion }, { role: 'assistant' }],
    [messages, pendingQuestion],
  );
  const questionIndex = items.map(({ role }) => role).lastIndexOf('user');
  useEffect(() => {
    if (isLoaded && questionIndex > 0) {
      void listRef.current?.scrollToIndex({ index: questionIndex, animated: false });
    }
  }, [isLoaded, questionIndex, messages.length]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={({ item }) => <MessageBubble role={item.role} text={item.text} />}
      getItemType={({ role }) => role}
      onLoad={() => setIsLoaded(true)}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="interactive"
      tabIndex={0}
    />
  );
}

const useStyles = createThemedStyles((palette) => ({
  message: { marginBottom: SPACE.medium },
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
