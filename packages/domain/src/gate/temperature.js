import {MAX_TEMPERATURE_C, MIN_TEMPERATURE_C} from './limits.js';

export const TEMPERATURE_SOURCES = ['bluetooth', 'manual'];

export function roundTemperature(tempC) {
  return Math.round(tempC * 10) / 10;
}

/** Whether a reading can be a body temperature, as opposed to that of a room or a hot drink. */
export function isPlausibleTemperature(tempC) {
  return tempC >= MIN_TEMPERATURE_C && tempC <= MAX_TEMPERATURE_C;
}
