/** Resolves with the name of the first SIGTERM or SIGINT. */
export function waitForShutdownSignal() {
  // The listeners stay, because npm forwards a signal that the process group has also received.
  return new Promise(resolve => {
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
