import { getSeverity, type CalendarDate, type Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Column, Notice, Panel } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { SeverityControl } from './components/SeverityControl';
import { SymptomChip } from './components/SymptomChip';
import { useCheckIn } from './hooks/useCheckIn';

function SymptomCheckIn({ pregnancy, today }: { pregnancy: Pregnancy; today: CalendarDate }) {
  const { t } = useTranslation('symptoms');
  const navigation = useNavigation();
  const { dayLog, offeredSymptoms, isMoodLow, logSymptom, clearSymptom } = useCheckIn(
    pregnancy,
    today,
  );
  const [lastLoggedSymptom, setLastLoggedSymptom] = useState<string>();

  async function handleChipPress(symptom: string) {
    if (dayLog.symptoms.includes(symptom)) {
      await clearSymptom(symptom);
    } else if (await logSymptom(symptom)) {
      setLastLoggedSymptom(symptom);
    }
  }

  return (
    <>
      <Panel title={t('checkIn.title')}>
        <Column gap="small">
          <ChipRow label={t('checkIn.title')}>
            {offeredSymptoms.map((symptom) => (
              <SymptomChip
                key={symptom}
                symptom={symptom}
                logged={dayLog}
                onPress={() => handleChipPress(symptom)}
              />
            ))}
            <Chip
              label={t('checkIn.more')}
              aria-label={t('checkIn.moreLabel')}
              repeatable={false}
              onPress={() => navigation.navigate('DayLog', { date: today })}
            />
          </ChipRow>
          {lastLoggedSymptom !== undefined && dayLog.symptoms.includes(lastLoggedSymptom) && (
            <SeverityControl
              symptom={lastLoggedSymptom}
              severity={getSeverity(dayLog, lastLoggedSymptom)}
              onChange={(severity) => logSymptom(lastLoggedSymptom, severity)}
            />
          )}
        </Column>
      </Panel>
      {isMoodLow && (
        <Notice icon={HeartHandshake} title={t('lowMood.title')} message={t('lowMood.message')} />
      )}
    </>
  );
}

/** Today's one-tap check-in. Its state resets at midnight. */
export function SymptomCheckInCard({ pregnancy }: { pregnancy: Pregnancy }) {
  const today = useCurrentDate();
  return <SymptomCheckIn key={today} pregnancy={pregnancy} today={today} />;
}
