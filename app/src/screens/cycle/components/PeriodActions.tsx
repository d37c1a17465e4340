import type { CycleHistory, PeriodAction } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { ActionButton, Row } from '@components/ui';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { useSavePeriod } from '../hooks/useSavePeriod';

const ICONS_BY_ACTION = { start: Droplet, end: Check, edit: Pencil };

interface PeriodActionsProps {
  history: CycleHistory;
  action: PeriodAction;
}

/** One button serves every `action`, so that a double tap cannot start and then end a period. */
export function PeriodActions({ history, action }: PeriodActionsProps) {
  const { t } = useTranslation('cycle', { keyPrefix: 'action' });
  const { navigate } = useNavigation();
  const savePeriod = useSavePeriod(history);
  const hasLargeText = useHasLargeText();
  const { type, period } = action;
  const { today } = history;
  const start = period?.start ?? today;
  const openPeriodForm = () => navigate('Period', { periodId: period?.id });
  const handlers = {
    start: () => savePeriod({ next: { start } }, t('started')),
    end: () => savePeriod({ previous: period, next: { start, end: today } }, t('ended')),
    edit: openPeriodForm,
  };
  return (
    <Row>
      {type !== 'edit' && (
        <ActionButton
          main
          fill={hasLargeText}
          emphasis="tinted"
          accent="menstrual"
          label={t(period ? 'editDates' : 'addPast')}
          aria-label={t(period ? 'editDates' : 'addPastLabel')}
          onPress={openPeriodForm}
        />
      )}
      <ActionButton
        main
        fill
        emphasis={type === 'edit' ? 'tinted' : 'filled'}
        accent="menstrual"
        icon={ICONS_BY_ACTION[type]}
        label={t(type)}
        onPress={handlers[type]}
      />
    </Row>
  );
}
