import { DeviceEventEmitter } from 'react-native';
import { coalesceChanges, toSubscribe } from './subscriptions';

const subscribe = coalesceChanges(
  toSubscribe(listener => DeviceEventEmitter.addListener('change', listener)),
);

function emitChanges(count: number, intervalMs: number) {
  for (let index = 0; index < count; index++) {
    DeviceEventEmitter.emit('change');
    jest.advanceTimersByTime(intervalMs);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => DeviceEventEmitter.removeAllListeners('change'));

test('reports a burst of changes once', () => {
  const listener = jest.fn();
  subscribe(listener);

  emitChanges(50, 1);
  jest.runAllTimers();

  expect(listener).toHaveBeenCalledTimes(1);
});

test('keeps reporting while changes continue', () => {
  const listener = jest.fn();
  subscribe(listener);

  emitChanges(30, 100);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('reports nothing after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = subscribe(listener);
  emitChanges(1, 0);

  unsubscribe();
  emitChanges(2, 1_000);

  expect(listener).not.toHaveBeenCalled();
  expect(DeviceEventEmitter.listenerCount('change')).toBe(0);
});
