import { mapInSteps, runInSlices, toSynchronous } from './steps';

/** Each step takes a second on the clock, which ends its slice. */
function* recordSlowSteps(events) {
  for (const name of ['first', 'second']) {
    events.push(name);
    jest.setSystemTime(Date.now() + 1000);
    yield;
  }
  return 'result';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('toSynchronous returns the result of the steps', () => {
  expect(toSynchronous(mapInSteps)([1, 2, 3], (value) => value * 2)).toEqual([2, 4, 6]);
});

test('runInSlices lets other tasks run between slices', async () => {
  const events = [];

  const promise = runInSlices(recordSlowSteps(events));
  setTimeout(() => events.push('timer'), 0);

  await expect(promise).resolves.toBe('result');
  expect(events).toEqual(['first', 'timer', 'second']);
});

test('runInSlices runs no step after its signal aborts', async () => {
  const events = [];
  const controller = new AbortController();

  const promise = runInSlices(recordSlowSteps(events), controller.signal);
  setTimeout(() => controller.abort(), 0);

  await expect(promise).rejects.toMatchObject({ code: 'cancelled' });
  expect(events).toEqual(['first']);
});
