const RECONNECT_DELAY_MS = 2000;
const STATUSES_BY_ERROR_CODE = {
  BLUETOOTH_DENIED: 'denied',
  BLUETOOTH_OFF: 'off',
  BLUETOOTH_UNSUPPORTED: 'unsupported',
  THERMOMETER_FORGOTTEN: 'forgotten',
};

/**
 * Keeps a thermometer connected until the returned function is called. Many thermometers turn
 * their radio off between readings, so a lost connection is normal.
 *
 * `thermometer.connect(deviceId, {onPayload, onDisconnect})` resolves to a function that
 * disconnects, or rejects.
 */
export function maintainConnection(thermometer, deviceId, {onStatus, onPayload}) {
  let isStopped = false;
  let disconnect;
  let timer;

  function scheduleReconnect(error) {
    if (isStopped) return;
    onStatus(STATUSES_BY_ERROR_CODE[error?.code] ?? 'connecting');
    clearTimeout(timer);
    timer = setTimeout(connect, RECONNECT_DELAY_MS);
  }

  async function connect() {
    try {
      disconnect = await thermometer.connect(deviceId, {
        onPayload,
        onDisconnect: scheduleReconnect,
      });
      if (isStopped) disconnect();
      else onStatus('connected');
    } catch (error) {
      scheduleReconnect(error);
    }
  }

  onStatus('connecting');
  connect();
  return function stop() {
    isStopped = true;
    clearTimeout(timer);
    disconnect?.();
  };
}
