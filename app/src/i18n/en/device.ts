export default {
  notificationChannels: { timer: 'Running timers', reminder: 'Reminders' },
};
