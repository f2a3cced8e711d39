export const LIMITS = { name: 'Offices', type: 'setpoint_limits', config: { min: 20, max: 26 } };

/** Returns the request that creates a policy: by default, limits of 20–26 on the whole site. */
export function postPolicy(member, site, overrides = {}) {
    const hasTargets = 'unit_ids' in overrides || 'zones' in overrides;
    return member.post('/policies', {
        site_id: site.id,
        ...LIMITS,
        ...(!hasTargets && { scope: 'site' }),
        ...overrides,
    });
}

export async function createPolicy(member, site, overrides) {
    const response = await postPolicy(member, site, overrides).expect(201);
    return response.body;
}
