import { runCloudCall } from './runCloudCall';

afterEach(() => jest.useRealTimers());

test('a call without a response times out at 15 s', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  runCloudCall(() => new Promise(() => {})).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'cloudTimeout' }));
});

test.each([
  [{ code: 'auth/invalid-credential' }, 'wrongCredentials'],
  [{ code: 'permission-denied' }, 'cloudRefused'],
  [
    { code: 'functions/failed-precondition', details: { reason: 'smtpAuthFailed' } },
    'smtpAuthFailed',
  ],
  [{ code: 'auth/unlisted' }, 'cloudFailed'],
])('%j becomes %s', async (error, code) => {
  await expect(runCloudCall(() => Promise.reject(error))).rejects.toMatchObject({
    name: 'AppError',
    code,
  });
});
