import type { PregnancyEventOf } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, GlyphButton, Panel, Row, Touchable, Typography } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { useEventActions } from '../hooks/useEventActions';

interface QuestionsPanelProps {
  pregnancyId: string;
  questions: readonly PregnancyEventOf<'question'>[];
}

export function QuestionsPanel({ pregnancyId, questions }: QuestionsPanelProps) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const { saveWithUndo } = useEventActions();
  const openForm = (eventId?: string) =>
    navigation.navigate('WellnessEntry', { pregnancyId, type: 'question', eventId });
  return (
    <Panel
      title={t('summary.questions')}
      accessory={
        <GlyphButton
          icon={Plus}
          accent="brand"
          label={t('add.question')}
          onPress={() => openForm()}
        />
      }>
      <Column gap="none">
        {questions.length === 0 && (
          <Typography variant="detail" tone="textSoft">
            {t('summary.noQuestions')}
          </Typography>
        )}
        {questions.map((question) => {
          const { id, text, note, isAnswered = false } = question;
          return (
            <Row key={id}>
              <Touchable onPress={() => openForm(id)} style={styles.question}>
                <Typography tone={isAnswered ? 'textSoft' : 'text'}>{text}</Typography>
                {note ? (
                  <Typography variant="detail" tone="textSoft">
                    {note}
                  </Typography>
                ) : null}
              </Touchable>
              <GlyphButton
                role="checkbox"
                aria-checked={isAnswered}
                icon={isAnswered ? CircleCheck : Circle}
                label={t('summary.line', { label: t('field.isAnswered'), value: text })}
                onPress={() => saveWithUndo({ ...question, isAnswered: !isAnswered })}
              />
            </Row>
          );
        })}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  question: {
    flex: 1,
    justifyContent: 'center',
    minHeight: SIZE.target,
    paddingVertical: SPACE.tiny,
  },
});
