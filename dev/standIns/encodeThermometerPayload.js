const CELSIUS_FLAGS = 0x00;
const EXPONENT_OF_TENTHS = 0xff;

/** The Temperature Measurement bytes that a Bluetooth thermometer sends for tempC. */
export function encodeThermometerPayload(tempC) {
  const tenths = Math.round(tempC * 10);
  return Uint8Array.of(
    CELSIUS_FLAGS,
    tenths % 256,
    Math.floor(tenths / 256),
    0,
    EXPONENT_OF_TENTHS,
  );
}
