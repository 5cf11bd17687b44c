/** Mounts each area under its name, and its `errors` and `validation` at the top level. */
export function mergeAreas(areas) {
  const translations = {errors: {}, validation: {}};
  for (const [areaName, {errors, validation, ...texts}] of Object.entries(areas)) {
    translations[areaName] = texts;
    Object.assign(translations.errors, errors);
    Object.assign(translations.validation, validation);
  }
  return translations;
}
