import { runRequest } from '../../../../src/adapters/firebase/request.js';

const OPTIONS = { network: { isOnline: () => true }, description: 'Test request', timeoutMs: 5 };
const rejectWith = (fields) => () => Promise.reject(Object.assign(new Error('Request failed'), fields));

test('sends nothing while the device is offline', async () => {
  const sendRequest = jest.fn();
  await Promise.allSettled([runRequest({ ...OPTIONS, network: { isOnline: () => false } }, sendRequest)]);
  expect(sendRequest).not.toHaveBeenCalled();
});

test.each([
  ['a server that never answers', () => new Promise(() => {})],
  ['an unreachable Firestore', rejectWith({ code: 'unknown' })],
  ['an unreachable function', rejectWith({ code: 'functions/internal' })],
  ['a function with no free instance', rejectWith({ code: 'functions/resource-exhausted' })],
])('reports %s as unavailable', async (_description, sendRequest) => {
  await expect(runRequest(OPTIONS, sendRequest)).rejects.toMatchObject({ code: 'unavailable' });
});

test('does not report a function’s own failure as unavailable', async () => {
  const sendRequest = rejectWith({ code: 'functions/internal', details: { reason: 'unexpected-error' } });
  await expect(runRequest(OPTIONS, sendRequest)).rejects.toMatchObject({ code: 'internal' });
});

test('passes on the server’s message for the user', async () => {
  const sendRequest = rejectWith({
    code: 'functions/resource-exhausted',
    details: { userMessage: 'Try tomorrow.' },
  });
  await expect(runRequest(OPTIONS, sendRequest)).rejects.toMatchObject({ userMessage: 'Try tomorrow.' });
});
