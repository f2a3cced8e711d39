import { times } from 'lodash-es';
import { afterEach, expect, test, vi } from 'vitest';
import { ADMISSION_TIMEOUT_MS, createAdmissionQueue } from '../../src/gateways/admission.js';

const GATEWAY = { id: 'gateway' };

afterEach(() => vi.useRealTimers());

/** Connects a fleet to a database that answers nothing for `stallMs`, and resolves to the last gateway's admission. */
function admitLastOfFleet(stallMs) {
    vi.useFakeTimers();
    const recovery = new Promise((resolve) => setTimeout(resolve, stallMs, GATEWAY));
    const admitGateway = createAdmissionQueue({ queryOne: () => recovery });
    const admissions = times(100, () => admitGateway());
    return Promise.allSettled([...admissions, vi.runAllTimersAsync()]).then(() => admissions.at(-1));
}

test('admits a gateway that has waited for its turn', async () => {
    await expect(admitLastOfFleet(ADMISSION_TIMEOUT_MS - 1)).resolves.toEqual(GATEWAY);
});

test('refuses a gateway with 503 once it has waited past the timeout', async () => {
    await expect(admitLastOfFleet(ADMISSION_TIMEOUT_MS + 1)).rejects.toMatchObject({ body: { status: 503 } });
});
