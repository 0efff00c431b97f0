import { NativeClock } from '../NativeClock';

const clock = new NativeClock();

it('returns a positive offset east of Greenwich', () => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-120);

  expect(clock.getUtcOffsetMinutes(0)).toBe(120);
});

it('runs a timer after its delay', () => {
  const callback = jest.fn();
  clock.startTimer(1000, callback);

  jest.advanceTimersByTime(1000);

  expect(callback).toHaveBeenCalledTimes(1);
});

it('does not run a cancelled timer', () => {
  const callback = jest.fn();
  const cancelTimer = clock.startTimer(1000, callback);

  cancelTimer();
  jest.advanceTimersByTime(1000);

  expect(callback).not.toHaveBeenCalled();
});
