import { createSiteFixture } from '../support/fixtures.js';

export const FILTER_INTERVAL = {
    code: 'F21',
    label: 'Filter reminder interval',
    value_type: 'number',
    unit: 'h',
    min: 100,
    max: 10000,
    step: 1,
    writable: true,
};

/** A site fixture whose unit has these parameters, and `reportValues`, which resolves once they are stored. */
export async function createParameterFixture(server, parameters = [FILTER_INTERVAL]) {
    const fixture = await createSiteFixture(server, { definition: { parameters } });
    const { bridge, unit, technician } = fixture;

    async function reportValues(values) {
        bridge.send({ type: 'parameter_report', address: unit.address, values });
        await bridge.sendReport([]);
    }

    async function listParameters() {
        const response = await technician.get(`/units/${unit.id}/parameters`).expect(200);
        return response.body.items;
    }

    return { ...fixture, reportValues, listParameters };
}
