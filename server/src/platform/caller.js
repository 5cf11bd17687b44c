/** The authenticated person, kiosk or API key; each has `id` and `orgId`. */
export function getCaller({actor, kiosk, apiKey}) {
  return actor ?? kiosk ?? apiKey;
}
