/** The count beside each navigation entry, by screen name. */
export function useBadgeCounts() {
  return {};
}
