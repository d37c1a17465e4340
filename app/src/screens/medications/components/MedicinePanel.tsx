import type { Instant, MedicineStatus } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Glyph, ListPanel, Touchable, Typography } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { formatSchedule } from '../formatMedicine';
import { MedicineStatusRow } from './MedicineStatusRow';

interface MedicinePanelProps {
  babyId: string;
  status: MedicineStatus;
  now: Instant;
}

/** One medicine: its status opens a new dose, and its schedule line opens the schedule. */
export function MedicinePanel({ babyId, status, now }: MedicinePanelProps) {
  const { t } = useTranslation('medications');
  const navigation = useNavigation();
  const { medicine, schedule } = status;
  return (
    <ListPanel>
      <MedicineStatusRow
        status={status}
        now={now}
        onPress={() =>
          navigation.navigate('Entry', { babyId, type: 'medication', initialValues: medicine })
        }
      />
      <Touchable
        onPress={() => navigation.navigate('MedicationSchedule', { babyId, medicine })}
        style={styles.scheduleRow}>
        <Glyph icon={CalendarClock} tone="health" />
        <Column fill>
          <Typography variant="label" tone="health">
            {schedule ? formatSchedule(schedule, now) : t('schedule.add')}
          </Typography>
        </Column>
        <Glyph icon={ChevronRight} tone="textMuted" />
      </Touchable>
    </ListPanel>
  );
}

const styles = StyleSheet.create({
  scheduleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    minHeight: SIZE.target,
    paddingVertical: SPACE.small,
  },
});
