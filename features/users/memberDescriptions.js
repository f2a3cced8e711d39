import { formatCount } from '../../utils/numbers';

const HOUR_MS = 3_600_000;
const HOURS_PER_DAY = 24;

export function getMemberName(member) {
    return member.name ?? member.email;
}

/** "All sites", "No sites", "Harbour Hotel" or "3 sites" */
export function describeSiteAccess({ role, site_ids: siteIds }, sites) {
    if (role === 'admin') {
        return 'All sites';
    }
    if (siteIds.length === 0) {
        return 'No sites';
    }
    const onlySite = siteIds.length === 1 && sites.find((site) => site.id === siteIds[0]);
    return onlySite ? onlySite.name : formatCount(siteIds.length, 'site');
}

export function isInviteExpired(invite, currentTime) {
    return Date.parse(invite.invite_expires_at) <= currentTime;
}

/** "Expires in 6 days", "Expires in 3 hours" or "Expired" */
export function describeInviteExpiry(invite, currentTime) {
    if (isInviteExpired(invite, currentTime)) {
        return 'Expired';
    }
    const hourCount = Math.ceil((Date.parse(invite.invite_expires_at) - currentTime) / HOUR_MS);
    const remainingTime =
        hourCount < HOURS_PER_DAY
            ? formatCount(hourCount, 'hour')
            : formatCount(Math.round(hourCount / HOURS_PER_DAY), 'day');
    return `Expires in ${remainingTime}`;
}

export function countOtherAdmins(members, member) {
    return members.filter(
        ({ id, role, status }) => id !== member.id && role === 'admin' && status === 'active',
    ).length;
}
