import type { Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import BabyIcon from 'lucide-react-native/icons/baby';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListPanel, ListRow } from '@components/ui';
import { formatCalendarDate } from '@i18n/formatTime';

export function WarningSignsLink() {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  return (
    <ActionButton
      emphasis="neutral"
      icon={TriangleAlert}
      label={t('links.warningSigns')}
      onPress={() => navigate('WarningSigns')}
    />
  );
}

interface PregnancyLinksProps {
  pregnancy: Pregnancy;
  showsBirth: boolean;
}

export function PregnancyLinks({ pregnancy, showsBirth }: PregnancyLinksProps) {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  return (
    <ListPanel>
      <ListRow
        icon={SlidersHorizontal}
        title={t('links.wellness')}
        summary={t('links.wellnessSummary')}
        onPress={() => navigate('Wellness', { pregnancyId: pregnancy.id })}
      />
      <ListRow
        icon={ClipboardList}
        title={t('links.appointment')}
        summary={t('links.appointmentSummary')}
        onPress={() => navigate('AppointmentSummary', { pregnancyId: pregnancy.id })}
      />
      <ListRow
        icon={CalendarCog}
        title={t('details.title')}
        summary={t('links.detailsSummary', { date: formatCalendarDate(pregnancy.dueDate) })}
        onPress={() => navigate('PregnancyDetails')}
      />
      {showsBirth && (
        <ListRow
          icon={BabyIcon}
          accent="feed"
          title={t('birth.title', { count: pregnancy.fetusCount ?? 1 })}
          summary={t('birth.summary')}
          onPress={() => navigate('Birth')}
        />
      )}
    </ListPanel>
  );
}
