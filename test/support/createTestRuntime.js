import { createFakeApi } from '../../dev/fakeApi/createFakeApi';
import { issueTokens } from '../../dev/fakeApi/tokens';
import { createRuntime } from '../../stores/createRuntime';
import { assertMatchesContract } from './contract';
import { createFakeDevice } from './createFakeDevice';

/**
 * Starts fake timers, a fake API that is checked against openapi.yaml, and a runtime with no screens.
 *
 * @param {object} [options]
 * @param {?string} [options.role] The role of the signed-in user, or null for none.
 */
export async function createTestRuntime({ role = 'admin' } = {}) {
    jest.useFakeTimers();
    const fakeApi = createFakeApi({ onReply: assertMatchesContract });
    const device = createFakeDevice(fakeApi);
    const runtime = createRuntime(device.services);
    const { users, sites, gateways, units } = fakeApi.state;
    const user = users.find(({ email }) => email === `${role}@example.com`);

    await runtime.hydrate();
    if (user) {
        await runtime.startSession(issueTokens(fakeApi.state, user.id));
    }
    return { fakeApi, device, runtime, user, site: sites[0], gateway: gateways[0], unit: units[0] };
}
