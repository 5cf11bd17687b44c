import moment from 'moment';

/** A Monday. */
export const INITIAL_TEST_TIME = '2027-03-01T09:00:00Z';

/** A clock that moves only when a test moves it. */
export function createTestClock() {
  let currentTime = new Date(INITIAL_TEST_TIME);
  return {
    now: () => new Date(currentTime),
    setTime(instant) {
      currentTime = new Date(instant);
    },
    advanceTime(duration) {
      currentTime = moment.utc(currentTime).add(duration).toDate();
    },
  };
}
