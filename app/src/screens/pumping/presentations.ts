import {
  getActiveMs,
  getPumpedMl,
  hasPumpedVolume,
  type PumpSession,
  type UnitSystem,
} from '@moonwren/core';
import Beaker from 'lucide-react-native/icons/beaker';
import { formatDuration } from '@i18n/formatDuration';
import { formatQuantity } from '@i18n/formatQuantity';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import type { EventPresentations } from '@screens/entries/types';
import { describeTimerState } from '@screens/timers/describeTimer';
import { PumpForm } from './PumpForm';

const t = i18n.getFixedT(null, 'pumping');

function getPumpTitle(session: PumpSession, units: UnitSystem): string {
  const pumpedMl = getPumpedMl(session);
  return joinDetails(
    t(session.isPowerPump ? 'power.title' : 'title'),
    pumpedMl !== undefined && formatQuantity('volume', pumpedMl, units),
  );
}

function getPumpSummary(session: PumpSession, units: UnitSystem): string {
  if (session.end === undefined) {
    return joinDetails(t('inProgress'), describeTimerState(session));
  }
  const describeSide = (side: 'left' | 'right', volumeMl: number | undefined) =>
    volumeMl !== undefined &&
    t(`sideAmount.${side}`, { amount: formatQuantity('volume', volumeMl, units) });
  return joinDetails(
    formatDuration(getActiveMs(session)),
    describeSide('left', session.leftMl),
    describeSide('right', session.rightMl),
    !hasPumpedVolume(session) && t('noAmount'),
  );
}

export const pumpingPresentations: EventPresentations<'pump'> = {
  pump: {
    icon: Beaker,
    category: 'pump',
    getTitle: getPumpTitle,
    getSummary: getPumpSummary,
    Form: PumpForm,
  },
};
