export const audit = {
  subtitle: 'Every admin action, decision, correction and export',
  searchPlaceholder: 'Search people or actions',
  actors: {person: 'Deleted person', api_key: 'API key', system: 'Portico'},
  clearFilters: 'Clear filters',
  columns: {
    event: 'What happened',
    subject: 'Concerning',
    actor: 'By',
    time: 'When',
  },
  emptyTitle: 'Nothing recorded yet',
  emptyMessage: 'Admin actions, decisions, corrections and exports appear here.',
  noResultsMessage: 'Try a different search or a wider range of dates.',
};
