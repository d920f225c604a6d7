import { createSystemClock } from './createSystemClock';

function subscribeToClock() {
  const nativeListeners = new Set();
  const clock = createSystemClock({
    onTick(nativeListener) {
      nativeListeners.add(nativeListener);
      return { remove: () => nativeListeners.delete(nativeListener) };
    },
  });
  const times = [];
  const unsubscribe = clock.subscribeToTicks(now => times.push(now));
  const emitNativeTick = () => nativeListeners.forEach(listener => listener());
  return { times, unsubscribe, emitNativeTick };
}

beforeEach(() => jest.useFakeTimers({ now: 100_000 }));

test('ticks once a second from the timer', () => {
  const { times } = subscribeToClock();

  jest.advanceTimersByTime(2000);

  expect(times).toEqual([101_000, 102_000]);
});

test('ticks from the native module while timers are suspended', () => {
  const { times, emitNativeTick } = subscribeToClock();

  jest.setSystemTime(105_000);
  emitNativeTick();

  expect(times).toEqual([105_000]);
});

test('drops a native tick that closely follows a timer tick', () => {
  const { times, emitNativeTick } = subscribeToClock();

  jest.advanceTimersByTime(1300);
  emitNativeTick();

  expect(times).toEqual([101_000]);
});

test('keeps ticking after the system time is set back', () => {
  const { times } = subscribeToClock();
  jest.advanceTimersByTime(1000);

  jest.setSystemTime(50_000);
  jest.advanceTimersByTime(1000);

  expect(times).toEqual([101_000, 51_000]);
});

test('stops both tick sources on unsubscribe', () => {
  const { times, unsubscribe, emitNativeTick } = subscribeToClock();

  unsubscribe();
  jest.advanceTimersByTime(2000);
  emitNativeTick();

  expect(times).toEqual([]);
});
