export const device = {
  getLanguage: () => navigator.language,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
};
