import {boolean, object} from 'yup';
import {numberField} from '../validation/index.js';

const EARTH_CIRCUMFERENCE_M = 40075000;

/** A device's position fix. Extend it with `.shape({...})`. */
export const locationSchema = object({
  lat: numberField(-90, 90).required(),
  lng: numberField(-180, 180).required(),
  accuracyM: numberField(0, EARTH_CIRCUMFERENCE_M).required(),
  isMocked: boolean().default(false),
});
