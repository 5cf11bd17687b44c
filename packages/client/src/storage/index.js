export const STORAGE_KEYS = {
  credentials: 'portico.credentials',
  deviceId: 'portico.deviceId',
  linkedOrganisationCode: 'portico.linkedOrganisationCode',
  preferences: 'portico.preferences',
  responses: 'portico.responses',
  serverUrl: 'portico.serverUrl',
};

/** Returns null when the key is absent or its value is not JSON. */
export async function readJson(storage, key) {
  const text = await storage.getItem(key);
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export async function writeJson(storage, key, value) {
  await storage.setItem(key, JSON.stringify(value));
}
