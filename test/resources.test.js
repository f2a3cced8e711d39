import { screen } from '@testing-library/react-native';

import { createId } from '../dev/fakeApi/factories';
import { PROBLEMS, replyWithPage } from '../dev/fakeApi/replies';
import { renderProbe, SITE_ROUTE } from './support/probeScreens';
import { advanceTime } from './support/renderApp';
import { pressButton } from './support/userActions';

describe('a resource', () => {
    test('shows the skeleton until it has loaded', async () => {
        await renderProbe({ arrange: ({ fakeApi }) => fakeApi.stallRoute(SITE_ROUTE) });

        expect(screen.getByText('Skeleton')).toBeOnTheScreen();
    });

    test('shows the denied state on 403', async () => {
        await renderProbe({ arrange: ({ fakeApi }) => fakeApi.failRoute(SITE_ROUTE, PROBLEMS.denied) });

        expect(screen.getByText('No access')).toBeOnTheScreen();
    });

    test('shows the not-found state on 404', async () => {
        await renderProbe({ route: `/probe/${createId()}` });

        expect(screen.getByText('Site not found')).toBeOnTheScreen();
    });

    test('loads on retry after a server error', async () => {
        let restoreRoute;
        await renderProbe({
            arrange: ({ fakeApi }) => (restoreRoute = fakeApi.failRoute(SITE_ROUTE, PROBLEMS.internal)),
        });
        restoreRoute();

        await pressButton('Try again');

        expect(screen.getByText('Site Harbour Hotel')).toBeOnTheScreen();
    });

    test('keeps its data when a reload fails', async () => {
        const { fakeApi } = await renderProbe();
        fakeApi.failRoute(SITE_ROUTE, PROBLEMS.internal);

        fakeApi.live.publish({ type: 'invalidate', topic: 'sites', site_id: null });
        await advanceTime(2_000);

        expect(screen.getByText('Site Harbour Hotel')).toBeOnTheScreen();
    });

    test('offers a retry when a reload fails', async () => {
        const { fakeApi } = await renderProbe();
        fakeApi.failRoute(SITE_ROUTE, PROBLEMS.internal);

        fakeApi.live.publish({ type: 'invalidate', topic: 'sites', site_id: null });
        await advanceTime(2_000);

        expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    });

    test('drops its cached data once access is removed', async () => {
        const { fakeApi } = await renderProbe();
        fakeApi.failRoute(SITE_ROUTE, PROBLEMS.notFound);

        fakeApi.live.publish({ type: 'invalidate', topic: 'sites', site_id: null });
        await advanceTime(2_000);

        expect(screen.queryByText('Site Harbour Hotel')).toBeNull();
    });
});

describe('a paged resource', () => {
    function renderPagedProbe() {
        return renderProbe({
            route: '/paged-probe',
            arrange: ({ fakeApi }) =>
                fakeApi.overrideRoute('GET /units', ({ state, query }) => replyWithPage(state.units, query)),
        });
    }

    test('appends the next page', async () => {
        await renderPagedProbe();

        await pressButton('More');

        expect(screen.getByText('Lobby, Spa, Room 201')).toBeOnTheScreen();
    });

    test('has no more after the last page', async () => {
        await renderPagedProbe();

        await pressButton('More');

        expect(screen.getByRole('button', { name: 'More' })).toBeDisabled();
    });

    test('reloads every loaded page', async () => {
        const { fakeApi } = await renderPagedProbe();
        await pressButton('More');
        fakeApi.state.units[2].name = 'Suite';

        fakeApi.live.publish({ type: 'invalidate', topic: 'sites', site_id: null });
        await advanceTime(2_000);

        expect(screen.getByText('Lobby, Spa, Suite')).toBeOnTheScreen();
    });
});
