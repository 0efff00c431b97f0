export const inbox = {
  title: 'Alerts',
  unreadCount: '{{count}} unread',
  unread: 'unread',
  markAllRead: 'Mark all read',
  emptyTitle: 'No alerts',
  emptyMessage: 'Open a tracker and choose Notify me or Areas. Its alerts collect here.',
} as const;
