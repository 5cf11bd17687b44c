export const audit = {
  subtitle: 'Every admin action, decision, correction and export',
  searchPlaceholder: 'Search people or actions',
  noActor: 'System or deleted person',
  clearFilters: 'Clear filters',
  columns: {
    event: 'What happened',
    subject: 'Concerning',
    actor: 'By',
    time: 'When',
  },
  emptyTitle: 'Nothing recorded yet',
  noResultsMessage: 'Try a different search or a wider range of dates.',
};
