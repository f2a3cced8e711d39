import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';
import { pressButton } from './support/userActions';

test('leaving the only organisation leads to Create Organisation', async () => {
    await renderApp({ role: 'technician', route: '/settings' });

    await pressButton('Leave organisation');
    await pressButton('Leave');

    expect(screen.getByText('Name your organisation')).toBeOnTheScreen();
});
