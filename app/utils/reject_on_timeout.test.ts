import {rejectOnTimeout} from './reject_on_timeout';

const TIMEOUT_MS = 1000;
const PENDING_OPERATION = new Promise(() => undefined);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('rejects when the operation is still pending at the timeout', async () => {
    const result = rejectOnTimeout(PENDING_OPERATION, TIMEOUT_MS);

    jest.advanceTimersByTime(TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({code: 'network_unavailable'});
});

it('rejects and clears its timer when the signal aborts', async () => {
    const controller = new AbortController();
    const result = rejectOnTimeout(PENDING_OPERATION, TIMEOUT_MS, controller.signal);

    controller.abort();

    await expect(result).rejects.toMatchObject({code: 'network_unavailable'});
    expect(jest.getTimerCount()).toBe(0);
});
