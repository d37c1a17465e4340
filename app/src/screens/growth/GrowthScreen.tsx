import { GROWTH_MEASURES, type Baby, type GrowthMeasure } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, EmptyView, LoadingView, Screen, SegmentedControl } from '@components/ui';
import { useDatabaseStatus } from '@hooks/useRecords';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { BabySwitcherButton } from '@screens/babies/BabySwitcherButton';
import { VirtualListPanel } from '@components/VirtualListPanel';
import { GrowthOverview } from './components/GrowthOverview';
import { GrowthRow } from './components/GrowthRow';
import { useGrowthPoints } from './hooks/useGrowthPoints';
import { MEASURE_ICONS } from './measureIcons';

/** The rows that fit below the chart. The others render after the first frame. */
const FIRST_FRAME_ROW_COUNT = 4;

function GrowthHistory({ baby, measure }: { baby: Baby; measure: GrowthMeasure }) {
  const { t } = useTranslation('growth');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const points = useGrowthPoints(baby, measure);
  const rowCount = useDeferredValue(Infinity, FIRST_FRAME_ROW_COUNT);
  if (!isHistoryLoaded) {
    return <LoadingView />;
  }
  if (points.length === 0) {
    return (
      <EmptyView
        icon={MEASURE_ICONS[measure]}
        accent="growth"
        title={t(`empty.title.${measure}`)}
        message={t('empty.message')}
      />
    );
  }
  return (
    <VirtualListPanel
      data={points.slice(0, rowCount)}
      keyExtractor={({ event }) => event.id}
      renderRow={(point) => <GrowthRow measure={measure} point={point} />}
      ListHeaderComponent={<GrowthOverview baby={baby} measure={measure} points={points} />}
      showsVerticalScrollIndicator={false}
    />
  );
}

export function GrowthScreen() {
  const { t } = useTranslation('growth');
  const navigation = useNavigation();
  const [measure, setMeasure] = useState<GrowthMeasure>('weight');
  const renderScreen = (baby: Baby) => (
    <Screen
      title={t('title')}
      accessory={<BabySwitcherButton baby={baby} />}
      header={
        <SegmentedControl<GrowthMeasure>
          label={t('measureLabel')}
          options={GROWTH_MEASURES.map((value) => ({ value, label: t(`measure.${value}`) }))}
          value={measure}
          onChange={setMeasure}
        />
      }
      footer={
        <ActionButton
          main
          accent="growth"
          icon={Plus}
          label={t('add')}
          onPress={() => navigation.navigate('Entry', { babyId: baby.id, type: 'growth' })}
        />
      }
      scrollable={false}>
      <GrowthHistory baby={baby} measure={measure} />
    </Screen>
  );
  return (
    <RequireBaby kind="pushed" title={t('title')}>
      {renderScreen}
    </RequireBaby>
  );
}
