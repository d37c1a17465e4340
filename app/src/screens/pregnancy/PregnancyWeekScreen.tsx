import { getGestation, PREGNANCY_WEEK_RANGE, type Pregnancy } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, GlyphButton, Row, Screen, Tag } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useRunWithPremium } from '@hooks/usePremium';
import type { RouteProps } from '@navigation/types';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { RequireActivePregnancy } from './components/RequireActivePregnancy';
import { WeekPager } from './components/WeekPager';

function PregnancyWeeks({
  pregnancy,
  initialWeek,
}: {
  pregnancy: Pregnancy;
  initialWeek?: number;
}) {
  const { t } = useTranslation('pregnancy');
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();
  const runWithPremium = useRunWithPremium();
  const currentWeek = getGestation(pregnancy.dueDate, useCurrentDate()).week;
  const [week, setWeek] = useState(initialWeek ?? currentWeek);

  const openChat = () => navigate('Chat', { question: t('weeks.question', { week }) });

  const accessory =
    week === currentWeek ? (
      !hasLargeText && <Tag label={t('weeks.current')} />
    ) : (
      <ActionButton
        emphasis="plain"
        label={t('weeks.returnToCurrent', { week: currentWeek })}
        aria-label={t('weeks.returnToCurrentLabel', { week: currentWeek })}
        onPress={() => setWeek(currentWeek)}
      />
    );
  const footer = (
    <Row>
      <GlyphButton
        icon={ChevronLeft}
        accent="brand"
        label={t('weeks.previous')}
        repeatable
        disabled={week === PREGNANCY_WEEK_RANGE.min}
        onPress={() => setWeek(week - 1)}
      />
      <ActionButton
        main
        fill
        icon={Sparkles}
        label={t('weeks.askAi')}
        onPress={() => runWithPremium(openChat)}
      />
      <GlyphButton
        icon={ChevronRight}
        accent="brand"
        label={t('weeks.next')}
        repeatable
        disabled={week === PREGNANCY_WEEK_RANGE.max}
        onPress={() => setWeek(week + 1)}
      />
    </Row>
  );
  return (
    <Screen
      title={t('week', { week })}
      subtitle={t('weeks.gestationRange', { completedWeeks: week - 1 })}
      accessory={accessory}
      footer={footer}
      scrollable={false}>
      <WeekPager pregnancy={pregnancy} week={week} onChangeWeek={setWeek} />
    </Screen>
  );
}

export function PregnancyWeekScreen({ route }: RouteProps<'PregnancyWeek'>) {
  return (
    <RequireActivePregnancy>
      {(pregnancy) => <PregnancyWeeks pregnancy={pregnancy} initialWeek={route.params?.week} />}
    </RequireActivePregnancy>
  );
}
