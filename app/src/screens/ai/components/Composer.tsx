import { QUESTION_MAX_LENGTH, questionSchema } from '@moonwren/core';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, GlyphButton, Row, TextBox, Typography } from '@components/ui';
import { useIsOffline } from '@hooks/useIsOffline';
import { i18n } from '@i18n/i18n';
import { SIZE } from '@theme/metrics';
import type { Question } from '../hooks/useQuestion';
import { OfflineNotice } from './OfflineNotice';

/** About five lines; a longer question scrolls. */
const MAX_INPUT_HEIGHT = 128;

function getValidationMessage(text: string): string | undefined {
  if (text === '' || questionSchema.safeParse(text).success) {
    return undefined;
  }
  return text.length > QUESTION_MAX_LENGTH
    ? i18n.t('chat.tooLong', { ns: 'ai', max: QUESTION_MAX_LENGTH })
    : i18n.t('issue.invalid_characters', { ns: 'form' });
}

export function Composer({ question }: { question: Question }) {
  const { t } = useTranslation('ai');
  const { isPending, updateText, submitQuestion } = question;
  const isOffline = useIsOffline();
  const isDisabled = isOffline || isPending;
  const text = isPending ? '' : question.text;
  const validationMessage = getValidationMessage(text);
  return (
    <>
      {isOffline && <OfflineNotice />}
      <Row align="stretch" wrap={false}>
        <Column fill>
          <TextBox
            multiline
            aria-label={t('chat.question')}
            aria-disabled={isDisabled}
            readOnly={isDisabled}
            placeholder={t('chat.placeholder')}
            value={text}
            onChangeText={updateText}
            isInvalid={validationMessage !== undefined}
            style={styles.input}
          />
        </Column>
        <GlyphButton
          icon={ArrowUp}
          accent="brand"
          label={t('chat.send')}
          disabled={isDisabled || text === '' || validationMessage !== undefined}
          onPress={submitQuestion}
          style={styles.sendButton}
        />
      </Row>
      {validationMessage !== undefined && (
        <Typography variant="detail" tone="danger" role="alert">
          {validationMessage}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: MAX_INPUT_HEIGHT },
  sendButton: { width: SIZE.mainButton, height: 'auto' },
});
