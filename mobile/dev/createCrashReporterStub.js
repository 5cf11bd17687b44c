/** Stands in for Crashlytics: it keeps the user id and prints errors to the console. */
export function createCrashReporterStub() {
  const stub = {
    userId: null,
    setUserId(userId) {
      stub.userId = userId;
    },
    recordError(error) {
      console.warn('Crash report:', error);
    },
  };
  return stub;
}
