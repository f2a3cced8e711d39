import uniqueId from 'lodash/uniqueId';

const CONTROL_PERMISSIONS = ['unit.control', 'unit.update'];
const PARAMETER_PERMISSIONS = ['parameter.read', 'parameter.write'];
const MANAGEMENT_PERMISSIONS = ['policy.write', 'threshold.write', 'alert.acknowledge', 'audit.read'];

/** What GET /me reports for each role. The fake enforces none of it. */
const ROLE_PERMISSIONS = {
    viewer: [],
    technician: [...CONTROL_PERMISSIONS, ...PARAMETER_PERMISSIONS],
    manager: [...CONTROL_PERMISSIONS, ...MANAGEMENT_PERMISSIONS],
    admin: [
        ...CONTROL_PERMISSIONS,
        ...PARAMETER_PERMISSIONS,
        ...MANAGEMENT_PERMISSIONS,
        ...['site.create', 'site.update', 'site.delete', 'unit.decommission'],
        ...['gateway.read', 'gateway.claim', 'gateway.update'],
        ...['member.read', 'member.write', 'organisation.update', 'organisation.delete'],
    ],
};

export const PASSWORD = 'plenum-demo-password';

export function createId() {
    return `00000000-0000-4000-8000-${uniqueId().padStart(12, '0')}`;
}

export function createTimestamp() {
    return new Date().toISOString();
}

export function createOrganisation(fields) {
    return { id: createId(), name: 'North Campus', created_at: createTimestamp(), ...fields };
}

export function createUser(fields) {
    return {
        id: createId(),
        name: null,
        email_confirmed: true,
        password: PASSWORD,
        memberships: [],
        ...fields,
    };
}

export function createMembership(organisation, role, siteIds = []) {
    return {
        id: createId(),
        org_id: organisation.id,
        org_name: organisation.name,
        role,
        site_ids: siteIds,
        permissions: ROLE_PERMISSIONS[role],
    };
}

export function createSite(organisationId, fields) {
    return {
        id: createId(),
        org_id: organisationId,
        name: 'Harbour Hotel',
        timezone: 'Europe/London',
        notes: null,
        created_at: createTimestamp(),
        ...fields,
    };
}

export function createGateway(site, fields) {
    return {
        id: createId(),
        org_id: site.org_id,
        site_id: site.id,
        serial: 'PLN00000001',
        name: 'Main building',
        model: 'CoolMasterNet',
        firmware: '1.0.0',
        online: true,
        last_seen: createTimestamp(),
        ...fields,
    };
}

export function createUnit(gateway, fields) {
    return {
        id: createId(),
        gateway_id: gateway.id,
        site_id: gateway.site_id,
        address: 'L1.100',
        name: 'Lobby',
        zone: 'Ground floor',
        brand: 'Daikin',
        power: true,
        mode: 'cool',
        setpoint: 24,
        room_temp: 24.1,
        fan: 'auto',
        error_code: null,
        filter_dirty: false,
        open_alert_count: 0,
        worst_alert_severity: null,
        maintenance_until: null,
        maintenance_by_name: null,
        online: true,
        gateway_online: true,
        last_seen: createTimestamp(),
        updated_at: createTimestamp(),
        modes: ['cool', 'heat', 'fan', 'dry', 'auto'],
        fan_speeds: ['low', 'med', 'high', 'auto'],
        setpoint_min: 16,
        setpoint_max: 32,
        setpoint_step: 0.5,
        revision: 1,
        ...fields,
    };
}
