import { SCORE_NAMES, type CalendarDate, type DayLog } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow } from '@components/ui';
import { useRunWithPremium } from '@hooks/usePremium';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { useDayLogs } from '@screens/dayLog/hooks/useDayLogs';
import { getScoreLabel } from '@screens/dayLog/scores';
import { getSymptomLabel } from '@screens/symptoms/symptomLabels';

function describeDayLog(dayLog: DayLog): string {
  const scores = SCORE_NAMES.map(
    (name) =>
      dayLog[name] !== undefined &&
      i18n.t('cycle:todayLog.score', {
        label: i18n.t(`dayLog:score.${name}.label`),
        level: getScoreLabel(name, dayLog[name]),
      }),
  );
  return joinDetails(
    dayLog.flow !== 'none' && i18n.t(`cycle:flow.${dayLog.flow}`),
    dayLog.symptoms.map(getSymptomLabel).join(', '),
    ...scores,
    dayLog.note && i18n.t('form:note'),
  );
}

export function TodayLinks({ today }: { today: CalendarDate }) {
  const { t } = useTranslation('cycle');
  const { navigate } = useNavigation();
  const runWithPremium = useRunWithPremium();
  const [dayLog] = useDayLogs(today, today);
  return (
    <ListPanel>
      <ListRow
        icon={NotebookPen}
        title={t('todayLog.title')}
        summary={(dayLog && describeDayLog(dayLog)) || t('todayLog.empty')}
        onPress={() => navigate('DayLog', { date: today })}
      />
      <ListRow
        icon={Sparkles}
        accent="sleep"
        title={t('askAi.title')}
        summary={t('askAi.summary')}
        onPress={() => runWithPremium(() => navigate('Chat'))}
      />
    </ListPanel>
  );
}
