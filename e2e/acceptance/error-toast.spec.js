import { failRequests } from '../support/faults.js';
import { expect, test } from '../support/fixtures.js';
import { getControl } from '../support/userActions.js';

test('a load-error toast leaves the Back button uncovered', async ({ page, backend, site, signIn }) => {
    await failRequests(page, backend, `/sites/${site.id}`);
    await signIn('admin', `/sites/${site.id}`);

    const toast = getControl(page, 'Retry').locator('../..');
    await toast.hover();

    const toastBox = await toast.boundingBox();
    const backBox = await getControl(page, 'Back').boundingBox();
    expect(toastBox.y).toBeGreaterThanOrEqual(backBox.y + backBox.height);
});
