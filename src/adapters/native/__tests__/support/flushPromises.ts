export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
