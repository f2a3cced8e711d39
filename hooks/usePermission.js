import { useMembership } from './useMembership';

/** @param {import('../services/api/schema').components['schemas']['Permission']} permission */
export function usePermission(permission) {
    return useMembership()?.permissions.includes(permission) ?? false;
}
