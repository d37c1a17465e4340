import {
  addDays,
  getGestation,
  getPregnancyStart,
  PREGNANCY_MILESTONES,
  type CalendarDate,
} from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow, SectionHeading } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { formatRelativeDay } from '@i18n/formatTime';
import { formatPregnancyWeek } from '../formatPregnancy';

/** The milestones from today on. Each opens its week. */
export function MilestoneList({ dueDate }: { dueDate: CalendarDate }) {
  const { t } = useTranslation('pregnancy', { keyPrefix: 'calendar' });
  const { navigate } = useNavigation();
  const today = useCurrentDate();
  const milestones = PREGNANCY_MILESTONES.map(({ name, gestationDays }) => ({
    name,
    date: addDays(getPregnancyStart(dueDate), gestationDays),
  })).filter(({ date }) => date >= today);
  if (milestones.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('upcoming')} />
      <ListPanel>
        {milestones.map(({ name, date }) => {
          const gestation = getGestation(dueDate, date);
          return (
            <ListRow
              key={name}
              title={t(`milestone.${name}`)}
              summary={formatPregnancyWeek(gestation)}
              value={formatRelativeDay(date, today)}
              onPress={() => navigate('PregnancyWeek', { week: gestation.week })}
            />
          );
        })}
      </ListPanel>
    </>
  );
}
