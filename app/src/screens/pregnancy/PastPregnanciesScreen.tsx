import type { Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { orderBy } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Column, EmptyView, ListPanel, ListRow, Screen, SectionHeading } from '@components/ui';
import { useBabies } from '@hooks/useBabies';
import { useRecords } from '@hooks/useRecords';
import { formatBabyNames, formatPregnancySpan } from './formatPregnancy';
import { useDeletePregnancy } from './hooks/usePregnancyEnding';

function PastPregnancy({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  const deletePregnancy = useDeletePregnancy();
  const pregnancyId = pregnancy.id;
  const names = formatBabyNames(
    useBabies().filter((baby) => baby.createdFromPregnancyId === pregnancyId),
  );
  const dates = formatPregnancySpan(pregnancy);
  return (
    <Column gap="small" role="group" aria-label={dates}>
      <SectionHeading title={names || dates} detail={names && dates} />
      <ListPanel>
        <ListRow
          icon={NotebookText}
          title={t('past.logs')}
          onPress={() => navigate('PregnancyInsights', { pregnancyId })}
        />
        <ListRow
          icon={HeartPulse}
          title={t('past.wellness')}
          onPress={() => navigate('Wellness', { pregnancyId })}
        />
        <ListRow
          icon={ClipboardList}
          title={t('past.summary')}
          onPress={() => navigate('AppointmentSummary', { pregnancyId })}
        />
        {pregnancy.status === 'ended' && (
          <ListRow
            icon={Trash}
            accent="danger"
            title={t('past.delete')}
            onPress={() => deletePregnancy(pregnancy)}
          />
        )}
      </ListPanel>
    </Column>
  );
}

export function PastPregnanciesScreen() {
  const { t } = useTranslation('pregnancy', { keyPrefix: 'past' });
  const pregnancies = useRecords('pregnancies').filter(({ status }) => status !== 'active');
  return (
    <Screen title={t('title')}>
      {orderBy(pregnancies, ['dueDate'], ['desc']).map((pregnancy) => (
        <PastPregnancy key={pregnancy.id} pregnancy={pregnancy} />
      ))}
      {pregnancies.length === 0 && (
        <EmptyView icon={Archive} title={t('empty.title')} message={t('empty.message')} />
      )}
    </Screen>
  );
}
