import type { BabyEvent, BabyEventOf, BabyEventType } from '../babies/events';
import { getPumpedMl } from '../pumping/volume';
import { isRunningTimer, isTimerEvent } from '../sync/timerRules';
import { findTooth } from '../teething/teeth';
import { getElapsedMs, SECOND_MS, type Instant } from '../time';
import { getActiveMs, getSideMs, type SidedTimer } from '../timers/durations';
import { formatKeyword, formatKeywords, getTimeCells, toMinutes } from './cells';
import type { BabyCells } from './columns';

export const ENTRY_LABELS: Record<BabyEventType, string> = {
  feed_breast: 'Breastfeed',
  feed_bottle: 'Bottle',
  sleep: 'Sleep',
  diaper: 'Diaper',
  growth: 'Growth',
  pump: 'Pumping',
  medication: 'Medicine',
  temperature: 'Temperature',
  teething: 'Teething',
  photo: 'Photo',
};

/** "Lower left central incisor (FDI 71)". */
export function formatTooth(code: string): string {
  const tooth = findTooth(code);
  const name = tooth && formatKeyword(`${tooth.jaw} ${tooth.side} ${tooth.kind}`);
  return `${name ?? 'Tooth'} (FDI ${code})`;
}

function getSidedTimerCells(timer: SidedTimer): BabyCells {
  const toSeconds = (instant: Instant) => getElapsedMs(timer.start, instant) / SECOND_MS;
  const segments = timer.segments?.map(
    ({ side, start, end }) =>
      `${formatKeyword(side)} ${toSeconds(start)}${end ? ` to ${toSeconds(end)}` : ''}`,
  );
  return {
    duration: timer.end && toMinutes(getActiveMs(timer)),
    leftDuration: toMinutes(getSideMs(timer, 'left')) || undefined,
    rightDuration: toMinutes(getSideMs(timer, 'right')) || undefined,
    side: formatKeyword(timer.side),
    segments: segments?.join('; '),
  };
}

const CELL_GETTERS: { [Type in BabyEventType]: (event: BabyEventOf<Type>) => BabyCells } = {
  feed_breast: getSidedTimerCells,
  feed_bottle: (feed) => ({ bottleAmount: feed.amountMl, milkType: formatKeyword(feed.milkType) }),
  sleep: () => ({}),
  diaper: ({ diaper, stoolColor }) => ({
    diaper: diaper === 'both' ? 'Wet and soiled' : formatKeyword(diaper),
    stoolColor: formatKeyword(stoolColor),
  }),
  growth: (growth) => ({ weight: growth.weightKg, length: growth.heightCm, head: growth.headCm }),
  pump: (session) => ({
    ...getSidedTimerCells(session),
    pumpedTotal: getPumpedMl(session),
    pumpedLeft: session.leftMl,
    pumpedRight: session.rightMl,
    isPowerPump: session.isPowerPump,
  }),
  medication: ({ medName, medSetId, dose }) => ({ medicine: medName, medicineId: medSetId, dose }),
  temperature: ({ tempC, method, symptoms }) => ({
    temperature: tempC,
    method: formatKeyword(method),
    symptoms: formatKeywords(symptoms),
  }),
  teething: ({ tooth, symptoms }) => ({
    tooth: tooth && formatTooth(tooth),
    symptoms: formatKeywords(symptoms),
  }),
  photo: ({ category }) => ({ photoCategory: formatKeyword(category) }),
};

function getTypeCells<Type extends BabyEventType>(type: Type, event: BabyEventOf<Type>) {
  return CELL_GETTERS[type](event);
}

export function getBabyEventCells(event: BabyEvent): BabyCells {
  return {
    entry: ENTRY_LABELS[event.type],
    note: event.note,
    isRunning: isRunningTimer(event) || undefined,
    needsReview: isTimerEvent(event) ? event.needsReview : undefined,
    ...getTimeCells(event.start, event.end),
    ...getTypeCells(event.type, event),
  };
}
