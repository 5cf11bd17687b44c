import {afterEach, beforeEach, describe, expect, test, vi} from 'vitest';
import {maintainConnection} from './maintainConnection.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startConnection(connect) {
  const onStatus = vi.fn();
  return {onStatus, stop: maintainConnection({connect}, 'device', {onStatus, onPayload: vi.fn()})};
}

describe('maintainConnection', () => {
  test('reconnects after the thermometer disconnects', async () => {
    const connect = vi.fn().mockResolvedValue(vi.fn());
    const {onStatus} = startConnection(connect);
    await vi.runAllTimersAsync();

    connect.mock.lastCall[1].onDisconnect();
    await vi.runAllTimersAsync();

    expect(onStatus.mock.calls.flat()).toEqual([
      'connecting',
      'connected',
      'connecting',
      'connected',
    ]);
  });

  test('reports that Bluetooth is off until it connects', async () => {
    const connect = vi
      .fn()
      .mockRejectedValueOnce({code: 'BLUETOOTH_OFF'})
      .mockResolvedValue(vi.fn());
    const {onStatus} = startConnection(connect);

    await vi.runAllTimersAsync();

    expect(onStatus.mock.calls.flat()).toEqual(['connecting', 'off', 'connected']);
  });

  test('closes a connection that completes after it was stopped', async () => {
    const disconnect = vi.fn();

    startConnection(async () => disconnect).stop();
    await vi.runAllTimersAsync();

    expect(disconnect).toHaveBeenCalledOnce();
  });
});
