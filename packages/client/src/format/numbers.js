import {i18n} from '../i18n/index.js';

const METRES_PER_KILOMETRE = 1000;

export function formatNumber(value, maximumFractionDigits = 1) {
  return Number(value).toLocaleString(i18n.language, {maximumFractionDigits});
}

export function formatTemperature(temperatureC) {
  const options = {minimumFractionDigits: 1, maximumFractionDigits: 1};
  return `${Number(temperatureC).toLocaleString(i18n.language, options)} °C`;
}

export function formatDistance(distanceM) {
  if (distanceM < METRES_PER_KILOMETRE) return `${formatNumber(distanceM, 0)} m`;
  return `${formatNumber(distanceM / METRES_PER_KILOMETRE)} km`;
}
