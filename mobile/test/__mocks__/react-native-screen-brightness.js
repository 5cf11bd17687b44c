let screenBrightness = 0.4;

export default {
  getBrightness: async () => screenBrightness,
  setBrightness: async brightness => (screenBrightness = brightness),
  // Android only.
  setAppBrightness: jest.fn(async brightness => brightness),
};
