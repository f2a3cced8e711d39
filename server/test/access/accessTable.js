import { randomUUID } from 'node:crypto';
import { SERVER_ROOM_THRESHOLD } from '../diagnostics/fixtures.js';
import { WRONG_CODE } from '../support/accounts.js';
import { createEmail, PASSWORD } from '../support/fixtures.js';
import { LIMITS } from '../support/policyFixtures.js';
import {
    addAlert,
    addException,
    addPolicy,
    addSecondAdmins,
    addSession,
    addThreshold,
    addUnclaimedGateway,
    SCHEDULE_EXCEPTION,
} from './accessFixture.js';

const ALL_ROLES = ['viewer', 'technician', 'manager', 'admin'];
const OPERATORS = ['technician', 'manager', 'admin'];
const SERVICE = ['technician', 'admin'];
const MANAGEMENT = ['manager', 'admin'];
const ADMIN = ['admin'];

const NEW_PASSWORD = 'another long passphrase';
const SITE = { name: 'Annex', timezone: 'Europe/Berlin' };
const MEMBER = { role: 'viewer', site_ids: [] };
const DAYS = { from: '2026-03-01', to: '2026-03-02' };

const createSiteInput = (fields) => (ids) => ({ site_id: ids.siteId, ...fields });
const getUnitInput = (ids) => ({ unit_id: ids.unitId });

/**
 * Who may call each operation. A row is `[operation, roles, options]`, under the scope of the request:
 *
 * - public: needs no token. account: needs only a token, and concerns the caller.
 * - organisation: concerns the caller's organisation. member: names one of its members.
 * - site: names a site, or something at one.
 *
 * Path parameters come from the fixture's ids. The options are:
 *
 * - input: the query of a GET, or else the body. A function gets the ids and the caller.
 * - arrange: runs before each call and resolves to further ids, for a call that uses up its target.
 * - status: what an allowed call gives, where that is not a success.
 * - isRead: marks a POST that changes nothing, whose refusal is not audited.
 */
// prettier-ignore
export const ACCESS_TABLE = {
    public: [
        ['GET /health', ALL_ROLES],
        ['POST /auth/signup', ALL_ROLES, { input: () => ({ email: createEmail(), password: PASSWORD }) }],
        ['POST /auth/signin', ALL_ROLES, { input: ({ email }) => ({ email, password: PASSWORD }) }],
        ['POST /auth/refresh', ALL_ROLES, { input: ({ refresh_token }) => ({ refresh_token }), arrange: addSession }],
        ['POST /auth/forgot-password', ALL_ROLES, { input: () => ({ email: createEmail() }) }],
        ['POST /auth/reset-password', ALL_ROLES, { input: { reset_id: randomUUID(), code: WRONG_CODE, new_password: NEW_PASSWORD }, status: 400 }],
    ],
    account: [
        ['POST /auth/signout', ALL_ROLES],
        ['GET /me', ALL_ROLES],
        ['PATCH /me', ALL_ROLES, { input: { name: 'Night shift' } }],
        ['DELETE /me', ALL_ROLES, { input: (ids, caller) => ({ organisations: [{ id: caller.orgId ?? ids.orgId, name: 'North Campus' }] }) }],
        ['PUT /me/password', ALL_ROLES, { input: { current_password: PASSWORD, new_password: NEW_PASSWORD } }],
        ['POST /me/email/send-code', ALL_ROLES],
        ['POST /me/email/confirm', ALL_ROLES, { input: { code: WRONG_CODE }, status: 400 }],
        ['GET /me/sole-admin-organisations', ALL_ROLES],
        ['GET /me/notifications', ALL_ROLES],
        ['PUT /me/notifications', ALL_ROLES, { input: { email_min_severity: 'critical' } }],
        ['POST /me/notifications/test', ALL_ROLES],
        ['PUT /me/push-token', ALL_ROLES, { input: () => ({ token: randomUUID(), platform: 'ios', min_severity: 'critical' }) }],
        ['POST /organisations', ALL_ROLES, { input: { name: 'South Campus' } }],
        ['POST /invites/accept', ALL_ROLES, { input: { code: WRONG_CODE }, status: 400 }],
    ],
    organisation: [
        ['PUT /organisation', ADMIN, { input: { name: 'South Campus' } }],
        ['DELETE /organisation', ADMIN, { input: { name: 'North Campus' } }],
        ['POST /organisation/leave', ALL_ROLES, { arrange: addSecondAdmins }],
        ['GET /users', ADMIN],
        ['POST /users', ADMIN, { input: () => ({ email: createEmail(), ...MEMBER }) }],
        ['GET /sites', ALL_ROLES],
        ['POST /sites', ADMIN, { input: SITE }],
        ['GET /units', ALL_ROLES, { input: { search: 'L1' } }],
        ['GET /alerts', ALL_ROLES],
        ['GET /alerts/count', ALL_ROLES],
        ['GET /alerts/trend', ALL_ROLES, { input: DAYS }],
        ['GET /policies', ALL_ROLES],
        ['GET /audit', MANAGEMENT],
        ['GET /audit.csv', MANAGEMENT],
        ['GET /audit/filters', MANAGEMENT],
    ],
    member: [
        ['PUT /users/{memberId}', ADMIN, { input: MEMBER }],
        ['DELETE /users/{memberId}', ADMIN],
        ['POST /users/{memberId}/resend', ADMIN],
    ],
    site: [
        ['GET /sites/{siteId}', ALL_ROLES],
        ['PUT /sites/{siteId}', ADMIN, { input: SITE }],
        ['DELETE /sites/{siteId}', ADMIN, { status: 409 }],
        ['GET /sites/{siteId}/report', ALL_ROLES, { input: { month: '2026-03' } }],

        ['POST /gateways/claim', ADMIN, { input: ({ label, siteId }) => ({ ...label, site_id: siteId }), arrange: addUnclaimedGateway }],
        ['GET /gateways/{gatewayId}', ADMIN],
        ['PATCH /gateways/{gatewayId}', ADMIN, { input: { name: 'Roof' } }],
        ['DELETE /gateways/{gatewayId}', ADMIN],
        ['POST /gateways/{gatewayId}/move', ADMIN, { input: ({ otherSiteId }) => ({ site_id: otherSiteId }) }],
        ['POST /gateways/{gatewayId}/replace', ADMIN, { input: ({ label }) => label, arrange: addUnclaimedGateway }],

        ['GET /units/{unitId}', ALL_ROLES],
        ['GET /units/{unitId}/history', ALL_ROLES],
        ['GET /units/{unitId}/parameters', SERVICE],
        ['GET /units/{unitId}/parameter-history', SERVICE, { input: { code: 'F21' } }],
        ['PATCH /sites/{siteId}/units', OPERATORS, { input: ({ unitId }) => ({ units: [{ id: unitId, name: 'Lobby' }] }) }],
        ['POST /sites/{siteId}/zones/preview', OPERATORS, { input: ({ unitId }) => ({ unit_ids: [unitId], zone: 'Depot' }), isRead: true }],
        ['PUT /units/{unitId}/maintenance', OPERATORS, { input: { minutes: 60 } }],
        ['DELETE /units/{unitId}/maintenance', OPERATORS],
        ['POST /units/{unitId}/decommission', ADMIN, { status: 409 }],

        ['POST /units/{unitId}/commands', OPERATORS, { input: { kind: 'setpoint', value: '23' } }],
        ['POST /units/{unitId}/commands', SERVICE, { input: { kind: 'parameter', param_code: 'F21', value: '500' } }],
        ['GET /commands/{commandId}', ALL_ROLES],
        ['POST /sites/{siteId}/command-groups', OPERATORS, { input: ({ unitId }) => ({ unit_ids: [unitId], kind: 'power', value: 'off' }) }],
        ['GET /command-groups/{groupId}', ALL_ROLES],

        ['GET /alerts', ALL_ROLES, { input: createSiteInput() }],
        ['GET /alerts', ALL_ROLES, { input: getUnitInput }],
        ['GET /alerts/count', ALL_ROLES, { input: createSiteInput() }],
        ['GET /alerts/trend', ALL_ROLES, { input: createSiteInput(DAYS) }],
        ['GET /alerts/{alertId}', ALL_ROLES],
        ['POST /alerts/{alertId}/ack', MANAGEMENT, { input: {}, arrange: addAlert }],

        ['GET /policies', ALL_ROLES, { input: createSiteInput() }],
        ['POST /policies', MANAGEMENT, { input: createSiteInput({ ...LIMITS, scope: 'site' }) }],
        ['PUT /policies', MANAGEMENT, { input: ({ policyId }) => ({ ...LIMITS, id: policyId }) }],
        ['POST /policies/preview', MANAGEMENT, { input: createSiteInput({ type: 'auto_off', config: { minutes: 30 }, scope: 'site' }), isRead: true }],
        ['GET /policies/{policyId}', ALL_ROLES],
        ['PUT /policies/{policyId}', MANAGEMENT, { input: LIMITS }],
        ['DELETE /policies/{policyId}', MANAGEMENT, { arrange: addPolicy }],
        ['GET /sites/{siteId}/schedule-exceptions', ALL_ROLES],
        ['POST /sites/{siteId}/schedule-exceptions', MANAGEMENT, { input: SCHEDULE_EXCEPTION }],
        ['DELETE /schedule-exceptions/{exceptionId}', MANAGEMENT, { arrange: addException }],
        ['GET /sites/{siteId}/thresholds', ALL_ROLES],
        ['POST /sites/{siteId}/thresholds', MANAGEMENT, { input: SERVER_ROOM_THRESHOLD }],
        ['PUT /thresholds/{thresholdId}', MANAGEMENT, { input: SERVER_ROOM_THRESHOLD, arrange: addThreshold }],
        ['DELETE /thresholds/{thresholdId}', MANAGEMENT, { arrange: addThreshold }],

        ['GET /usage', ALL_ROLES, { input: createSiteInput() }],
        ['GET /usage', ALL_ROLES, { input: getUnitInput }],
        ['GET /usage.csv', ALL_ROLES, { input: createSiteInput() }],
        ['GET /usage/samples', ALL_ROLES, { input: getUnitInput }],

        ['GET /audit', MANAGEMENT, { input: createSiteInput() }],
        ['GET /audit', MANAGEMENT, { input: getUnitInput }],
        ['GET /audit.csv', MANAGEMENT, { input: createSiteInput() }],
    ],
};
