import { addSite } from '../../server/dev/demo/sites.js';
import { expect, test } from '../support/fixtures.js';
import { getControl, getText, openInFahrenheit, pressButton } from '../support/userActions.js';

const SITE_NAME = 'Southern District Conference and Exhibition Centre, Hall 12B';
const GATEWAY_NAME = 'North-east stairwell plant room, upper mezzanine, cabinet 14';
const ZONE_NAME = 'Second floor, east wing meeting rooms and shared break areas';
const UNIT_NAME = 'Second-floor executive boardroom and video conference suite';

async function addSiteWithLongNames(backend) {
    const units = [
        { address: 'L1.100', name: UNIT_NAME, zone: ZONE_NAME, errorCode: 'E5' },
        { address: 'L1.101', name: 'Loading bay', mode: 'heat', setpoint: 31.5, roomTemperature: 38.4 },
    ];
    const site = await addSite(backend, { name: SITE_NAME, gateways: [{ name: GATEWAY_NAME, units }] });
    return { site, unit: await backend.getUnit(UNIT_NAME) };
}

test('sites and selection in °F', async ({ page, context, backend, signIn, capture }) => {
    const { site } = await addSiteWithLongNames(backend);
    await signIn('admin');
    await capture('sites', { scrollTo: getText(page, SITE_NAME) });

    await openInFahrenheit(page, `/sites/${site.id}`);
    await expect(getText(page, 'Loading bay')).toBeVisible();
    await capture('site');

    await pressButton(page, 'Select units');
    await pressButton(page, 'Select all units');
    await pressButton(page, 'Setpoint');
    await capture('group-setpoint');

    await pressButton(page, 'Close');
    await context.setOffline(true);
    await capture('selection-offline', { scrollTo: getText(page, UNIT_NAME) });
});

test('unit and maintenance in °F', async ({ page, context, backend, signIn, capture }) => {
    const { unit } = await addSiteWithLongNames(backend);
    await signIn('admin');
    await openInFahrenheit(page, `/units/${unit.id}`);
    await expect(getControl(page, 'Power', 'switch')).toBeVisible();
    await capture('unit');

    await pressButton(page, /^Maintenance mode/);
    await capture('maintenance-sheet');

    await pressButton(page, 'Start maintenance');
    await expect(getControl(page, 'End maintenance')).toBeVisible();
    await context.setOffline(true);
    await capture('maintenance-offline', { scrollTo: getControl(page, 'End maintenance') });
});

test('commissioning, gateway and alerts in °F', async ({ page, backend, signIn, capture }) => {
    const { site, unit } = await addSiteWithLongNames(backend);
    await signIn('admin');
    await openInFahrenheit(page, `/alerts?siteId=${site.id}`);
    const alertCard = getControl(page, new RegExp(UNIT_NAME));
    await capture('alerts', { scrollTo: alertCard });
    await alertCard.click();
    await capture('alert');

    const routesByName = {
        commissioning: `/sites/${site.id}/units`,
        'edit-unit': `/sites/${site.id}/units/${unit.id}`,
        gateway: `/gateways/${unit.gateway_id}`,
    };
    for (const [name, route] of Object.entries(routesByName)) {
        await page.goto(route);
        await expect(getControl(page, 'Back')).toBeVisible();
        await capture(name);
    }
});
