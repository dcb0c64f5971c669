export const recentlyDeleted = {
  title: 'Recently deleted',
  summary: 'Restore evidence and filings for 30 days',
  explanation:
    'Evidence and filings that you delete wait here for 30 days. Then they are deleted for good.',
  emptyTitle: 'Nothing to restore',
  count_one: '{{count, number}} item',
  count_other: '{{count, number}} items',
  filedEvidence: '{{kind}} filed to {{names}}',
  unfiledEvidence: '{{kind}} from your Inbox',
  filings_one: 'Filing for {{names}}',
  filings_other: '{{count, number}} filings for {{names}}',
  trials_one: 'Trial for {{names}}',
  trials_other: '{{count, number}} trials for {{names}}',
  daysLeft_one: 'Last day',
  daysLeft_other: '{{count, number}} days left',
  restore: 'Restore',
  restored: 'Restored',
  restoredToInbox: 'Restored to your Inbox',
  restoredInPart:
    'Restored without a student, activity, goal or rating that no longer applies',
  purge: 'Delete now',
  purgeAll: 'Delete all',
  purgeTitle_one: 'Delete this now?',
  purgeTitle_other: 'Delete all {{count, number}} items now?',
  purgeMessage_one:
    'It is removed from your school’s server and your devices. This cannot be undone.',
  purgeMessage_other:
    'They are removed from your school’s server and your devices. This cannot be undone.',
  purgeConfirm: 'Delete for good',
  purged: 'Deleted for good',
  changes: {
    restore: 'Restored {{subject}}',
    purge: 'Deleted {{subject}} for good',
    filings_one: 'a filing',
    filings_other: '{{count, number}} filings',
    repeatErasure: 'Erased a deleted student’s data from the restored server',
  },
};
