export const LOCALES = {en: 'en-GB', es: 'es-ES'};

/** A number with the language's decimal separator. `options` are those of Intl.NumberFormat. */
export function formatNumberText(value, language, options) {
  return value.toLocaleString(LOCALES[language], options);
}

export function formatTemperatureText(tempC, language) {
  return `${formatNumberText(tempC, language, {minimumFractionDigits: 1, maximumFractionDigits: 1})} °C`;
}
