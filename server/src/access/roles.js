const CONTROL_PERMISSIONS = ['unit.control', 'unit.update'];
const SERVICE_PERMISSIONS = ['parameter.read', 'parameter.write'];
const MANAGEMENT_PERMISSIONS = ['policy.write', 'threshold.write', 'alert.acknowledge', 'audit.read'];
const ADMINISTRATION_PERMISSIONS = [
    'site.create',
    'site.update',
    'site.delete',
    'gateway.read',
    'gateway.claim',
    'gateway.update',
    'unit.decommission',
    'member.read',
    'member.write',
    'organisation.update',
    'organisation.delete',
];

// Every role can also read the status, statistics, alerts and policies of its sites.
export const PERMISSIONS_BY_ROLE = {
    viewer: [],
    technician: [...CONTROL_PERMISSIONS, ...SERVICE_PERMISSIONS],
    manager: [...CONTROL_PERMISSIONS, ...MANAGEMENT_PERMISSIONS],
    admin: [
        ...CONTROL_PERMISSIONS,
        ...SERVICE_PERMISSIONS,
        ...MANAGEMENT_PERMISSIONS,
        ...ADMINISTRATION_PERMISSIONS,
    ],
};

export function hasPermission(member, permission) {
    return PERMISSIONS_BY_ROLE[member.role].includes(permission);
}

export function canAccessAllSites(member) {
    return member.role === 'admin';
}

/** `siteId` must already be known to belong to the member's organisation. */
export function canAccessSite(member, siteId) {
    return canAccessAllSites(member) || member.site_ids.includes(siteId);
}
