import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal, Platform } from 'react-native';

import { advanceTime, renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

async function openSiteMenu() {
    const app = await renderApp({ route: ({ site }) => `/sites/${site.id}` });
    await pressButton('Site options');
    return app;
}

/** Jest's Modal emits no native events, so a test calls these props itself. */
function getOpenModalProps() {
    return screen.UNSAFE_getAllByType(Modal).find((modal) => modal.props.visible).props;
}

test('closes a sheet when another screen opens over its own', async () => {
    const app = await openSiteMenu();

    act(() => router.push(`/units/${app.unit.id}`));
    await advanceTime(1_000);

    expect(screen.queryByText('Edit site', { includeHiddenElements: true })).toBeNull();
});

test('waits for the native dismissal before the next step, on iOS only', async () => {
    const app = await openSiteMenu();
    act(getOpenModalProps().onShow);

    await pressButton('Edit site');
    await advanceTime(1_000);

    expect(app.getPathname().endsWith('/edit')).toBe(Platform.OS !== 'ios');
});

test('takes the next step after the native dismissal', async () => {
    const app = await openSiteMenu();
    const { onShow, onDismiss } = getOpenModalProps();
    act(onShow);
    await pressButton('Edit site');
    await advanceTime(1_000);

    act(onDismiss);
    await advanceTime(500);

    expect(app.getPathname()).toBe(`/sites/${app.site.id}/edit`);
});
