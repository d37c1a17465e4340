import { addMilliseconds, isTimerPaused, MINUTE_MS } from '@moonwren/core';
import { formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { createRouteData } from '@navigation/notificationRoute';
import { readUser } from '../../currentUser';
import type { NotificationPlanner } from '../types';

const t = i18n.getFixedT(null, 'settings', 'feedReminder');

/** One reminder per baby, counted from the start of the last feed, as Today's counter is. */
export const planFeedReminders: NotificationPlanner = (session) => {
  const { database } = session;
  const { feedReminderMinutes, mode } = readUser(session);
  if (feedReminderMinutes === undefined) {
    return [];
  }
  return database.queryRecords('babies').flatMap(({ id: babyId, name }) => {
    const babyIds = [babyId];
    const query = { babyIds, types: ['feed_breast', 'feed_bottle'], limit: 1 };
    const [lastFeed] = database.queryRecords('babyEvents', query);
    const [runningFeed] = database.queryRecords('babyEvents', { ...query, running: true });
    // A feed that was left paused must not silence the reminder for the next one.
    if (lastFeed === undefined || (runningFeed !== undefined && !isTimerPaused(runningFeed))) {
      return [];
    }
    // The app does not pull in the background, so another member may have logged a later feed.
    const isShared = database.queryRecords('memberships', { babyIds }).length > 1;
    return {
      kind: 'reminder',
      id: `feedReminder/${babyId}`,
      triggerAt: addMilliseconds(lastFeed.start, feedReminderMinutes * MINUTE_MS),
      title: t('title', { name }),
      body: t(isShared ? 'sharedBody' : 'body', { time: formatClockTime(lastFeed.start) }),
      data:
        mode === 'baby'
          ? createRouteData('Home', { screen: 'Today' }, babyId)
          : createRouteData('Feed', { babyId }, babyId),
    };
  });
};
