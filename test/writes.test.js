import { fireEvent, screen } from '@testing-library/react-native';

import { PROBLEMS } from '../dev/fakeApi/replies';
import { COMMAND_ROUTE, renderProbe } from './support/probeScreens';
import { advanceTime } from './support/renderApp';
import { pressButton } from './support/userActions';

const TIMEOUT_MESSAGE = 'The server took too long to answer.';

test('a write is still pending after 14 s', async () => {
    const { fakeApi } = await renderProbe();
    fakeApi.stallRoute(COMMAND_ROUTE);

    await pressButton('Send');
    await advanceTime(13_000);

    expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();
});

test('a write times out after 15 s with a retry toast', async () => {
    const { fakeApi } = await renderProbe();
    fakeApi.stallRoute(COMMAND_ROUTE);

    await pressButton('Send');
    await advanceTime(15_000);

    expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a retry repeats the Idempotency-Key', async () => {
    const { fakeApi } = await renderProbe();
    fakeApi.failRoute(COMMAND_ROUTE, PROBLEMS.internal);

    await pressButton('Send');
    await pressButton('Retry');

    const keys = fakeApi.getRequests(COMMAND_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([keys[0], keys[0]]);
});

test('a new write has a new Idempotency-Key', async () => {
    const { fakeApi } = await renderProbe();

    await pressButton('Send');
    await pressButton('Send');

    const keys = fakeApi.getRequests(COMMAND_ROUTE).map(({ headers }) => headers.get('Idempotency-Key'));
    expect(keys).toEqual([keys[0], expect.not.stringMatching(keys[0])]);
});

test('a tap on a toast dismisses it', async () => {
    const { fakeApi } = await renderProbe();
    fakeApi.failRoute(COMMAND_ROUTE, PROBLEMS.internal);
    await pressButton('Send');

    fireEvent.press(screen.getByText(PROBLEMS.internal.title));
    await advanceTime(1_000);

    expect(screen.queryByText(PROBLEMS.internal.title)).toBeNull();
});

test('a 403 shows the denied message without a retry', async () => {
    const { fakeApi } = await renderProbe();
    fakeApi.failRoute(COMMAND_ROUTE, PROBLEMS.denied);

    await pressButton('Send');

    expect(screen.getByText(PROBLEMS.denied.title)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a 422 names the policy', async () => {
    const { fakeApi } = await renderProbe();
    const problem = { status: 422, code: 'policy_violation', title: 'Too warm.', policy_name: 'Offices' };
    fakeApi.failRoute(COMMAND_ROUTE, problem);

    await pressButton('Send');

    expect(screen.getByText('Refused by “Offices”. Too warm.')).toBeOnTheScreen();
});

test('a successful write reloads the screen', async () => {
    const { site } = await renderProbe();
    site.name = 'Quay Hotel';

    await pressButton('Send');

    expect(screen.getByText('Site Quay Hotel')).toBeOnTheScreen();
});
