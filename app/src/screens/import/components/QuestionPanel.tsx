import {
  DATE_ORDERS,
  parseTimestamp,
  UNIT_SYSTEMS,
  type ImportQuestion,
  type TrackerAnswers,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { Column, Panel, RadioChips, Typography, type ChoiceOption } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';

/** More names than this come from a damaged file, and rendering them all would freeze the screen. */
const MAX_CHILD_COUNT = 50;

function listOptions(question: ImportQuestion): ChoiceOption<string>[] {
  const { option } = question;
  switch (option) {
    case 'childName':
      return question.childNames
        .slice(0, MAX_CHILD_COUNT)
        .map((name) => ({ value: name, label: name }));
    case 'dateOrder':
    case 'growthDateOrder':
      return DATE_ORDERS.flatMap((value) => {
        const timestamp = parseTimestamp(question.exampleCell, value);
        return timestamp ? { value, label: formatCalendarDate(timestamp.date, 'withYear') } : [];
      });
    default:
      return UNIT_SYSTEMS.map((value) => ({
        value,
        label: i18n.t(`import:question.${option}.${value}`),
      }));
  }
}

interface QuestionPanelProps {
  question: ImportQuestion;
  babyName: string;
  answers?: TrackerAnswers;
  onAnswer(answer: TrackerAnswers): void;
}

export function QuestionPanel({ question, babyName, answers, onAnswer }: QuestionPanelProps) {
  const { t } = useTranslation('import');
  const { option } = question;
  const values = {
    name: babyName,
    source: t(`source.${question.source}`),
    example: option === 'childName' ? '' : question.exampleCell,
  };
  const titleKey = option === 'growthDateOrder' ? 'dateOrder' : option;
  const title = t(`question.${titleKey}.title`, values);
  const hintKey = titleKey === 'childName' || titleKey === 'dateOrder' ? titleKey : 'units';
  return (
    <Panel>
      <Column gap="tiny">
        <Typography variant="strong" role="heading">
          {title}
        </Typography>
        <Typography variant="detail" tone="textSoft">
          {t(`question.${hintKey}.hint`, values)}
        </Typography>
        <RadioChips
          label={title}
          options={listOptions(question)}
          value={answers?.[option]}
          onChange={(value) => onAnswer({ [option]: value })}
        />
      </Column>
    </Panel>
  );
}
