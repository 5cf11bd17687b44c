import {roundTemperature} from './temperature.js';

export const THERMOMETER_SERVICE_UUID = '00001809-0000-1000-8000-00805f9b34fb';
export const TEMPERATURE_CHARACTERISTIC_UUID = '00002a1c-0000-1000-8000-00805f9b34fb';

const MIN_PAYLOAD_LENGTH = 5;
const FAHRENHEIT_FLAG = 0x01;
// Mantissas of this magnitude or more encode NaN, the infinities and "not at this resolution".
const MIN_RESERVED_MANTISSA = 0x7ffffe;

/**
 * Parses a Bluetooth Temperature Measurement: a flags byte, then an IEEE 11073 32-bit float
 * (24-bit little-endian mantissa, 8-bit exponent, both signed). Later fields are ignored.
 *
 * @param {Uint8Array} bytes
 * @returns degrees Celsius rounded to 0.1, or null if the payload holds no reading.
 */
export function parseThermometerPayload(bytes) {
  if (bytes.length < MIN_PAYLOAD_LENGTH) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const mantissa = view.getInt8(3) * 0x10000 + view.getUint16(1, true);
  if (Math.abs(mantissa) >= MIN_RESERVED_MANTISSA) return null;

  const value = mantissa * 10 ** view.getInt8(4);
  const isFahrenheit = (bytes[0] & FAHRENHEIT_FLAG) !== 0;
  return roundTemperature(isFahrenheit ? ((value - 32) * 5) / 9 : value);
}
