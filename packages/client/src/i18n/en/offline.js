export const offline = {
  title: 'Not sent yet',
  subtitle: 'Activities and leave requests that are saved on this device',
  wasQueued: 'Saved on this device. It will be sent when there’s a connection.',
  wasSynced_one: '{{count}} saved item was sent',
  wasSynced_other: '{{count}} saved items were sent',
  formNotice: 'You’re offline. This will be saved on your device and sent later.',
  bar: {
    waiting_one: '{{count}} item waiting to sync',
    waiting_other: '{{count}} items waiting to sync',
    syncing_one: 'Syncing {{count}} item…',
    syncing_other: 'Syncing {{count}} items…',
    refused_one: '{{count}} item wasn’t accepted. See why',
    refused_other: '{{count}} items weren’t accepted. See why',
  },
  waiting: 'Waiting to sync',
  refusedBecause: 'Not accepted: {{reason}}',
  syncNow: 'Sync now',
  discard: 'Discard',
  discardTitle: 'Discard “{{title}}”?',
  discardMessage: 'It will be deleted from this device and won’t be sent.',
  emptyTitle: 'Everything is synced',
  emptyMessage: 'What you save without a connection waits here until it can be sent.',
  errors: {
    QUEUE_STORAGE_FAILED:
      'This couldn’t be saved on your device. Free up some space and try again.',
  },
};
