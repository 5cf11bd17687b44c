import {encodeThermometerPayload} from '../../dev/standIns/encodeThermometerPayload.js';

const READING_INTERVAL_MS = 4000;
const READINGS_C = [36.5, 36.8, 36.6, 37.1, 38.1];

/** Sends a reading every few seconds. Every fifth is a fever. */
export const simulatedThermometer = {
  hasOwnChooser: false,
  findDevices: async () => [{id: 'simulated', name: 'Simulated thermometer'}],
  async connect(_deviceId, {onPayload}) {
    let readingCount = 0;
    const timer = setInterval(() => {
      onPayload(encodeThermometerPayload(READINGS_C[readingCount % READINGS_C.length]));
      readingCount += 1;
    }, READING_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
