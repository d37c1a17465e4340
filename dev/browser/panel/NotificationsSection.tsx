import { SECOND_MS } from '@moonwren/core';
import { sortBy } from 'es-toolkit';
import moment from 'moment';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { listNotifications, type ListedNotification } from '../../standIns/notifications';
import { Section, type DeviceSectionProps } from './Section';

function describeStatus(notification: ListedNotification, nowMs: number): string {
  if (notification.status === 'blocked') {
    return 'Hidden: not allowed';
  }
  if (notification.kind === 'reminder') {
    const time = moment(notification.triggerAt).calendar();
    return notification.status === 'scheduled' ? `Scheduled · ${time}` : time;
  }
  if (!notification.clockStart) {
    return 'Paused';
  }
  const elapsedMs = Math.max(0, nowMs - Date.parse(notification.clockStart));
  const hourCount = Math.floor(moment.duration(elapsedMs).asHours());
  return `Running · ${hourCount}:${moment.utc(elapsedMs).format('mm:ss')}`;
}

export function NotificationsSection({ device }: Pick<DeviceSectionProps, 'device'>) {
  const state = useStore(device.store);
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const interval = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(interval);
  }, []);
  const notifications = sortBy(listNotifications(state, nowMs), [
    (notification) => (notification.kind === 'timer' ? '' : notification.triggerAt),
  ]);

  return (
    <Section title="Notifications" emptyText="Running timers and reminders appear here.">
      {notifications.map((notification) => {
        const { id, title, body, status, actions = [] } = notification;
        return (
          <article key={id}>
            <strong>{title}</strong>
            <p>{body}</p>
            <p className="muted">{describeStatus(notification, nowMs)}</p>
            {status === 'displayed' && (
              <div className="chips">
                {[{ id: undefined, title: 'Open' }, ...actions].map((action) => (
                  <button
                    key={action.title}
                    className="chip"
                    onClick={() => device.pressNotification(id, action.id)}>
                    {action.title}
                  </button>
                ))}
              </div>
            )}
          </article>
        );
      })}
    </Section>
  );
}
