import { ACCOUNT_ROUTES } from './accounts';
import { ALERT_ROUTES } from './alerts';
import { AUDIT_ROUTES } from './audit';
import { COMMAND_ROUTES } from './commands';
import { CONTROL_ROUTES } from './control';
import { DIAGNOSTICS_ROUTES } from './diagnostics';
import { GATEWAY_LIFE_CYCLE_ROUTES } from './gatewayLifeCycle';
import { GATEWAY_ROUTES } from './gateways';
import { MEMBER_ROUTES } from './members';
import { NOTIFICATION_ROUTES } from './notifications';
import { ORGANISATION_ROUTES } from './organisations';
import { PARAMETER_ROUTES } from './parameters';
import { PROFILE_ROUTES } from './profile';
import { POLICY_ROUTES } from './policies';
import { SITE_ROUTES } from './sites';
import { STATISTICS_ROUTES } from './statistics';
import { UNIT_ROUTES } from './units';

/**
 * Handlers by method and OpenAPI path. Each takes `{ state, live, user, organisationId, params, query, body, headers }`
 * and returns `{ status, body }`.
 */
export const ROUTES = {
    'GET /health': () => ({ status: 200, body: { status: 'ok' } }),
    ...ACCOUNT_ROUTES,
    ...ALERT_ROUTES,
    ...AUDIT_ROUTES,
    ...COMMAND_ROUTES,
    ...CONTROL_ROUTES,
    ...DIAGNOSTICS_ROUTES,
    ...GATEWAY_ROUTES,
    ...GATEWAY_LIFE_CYCLE_ROUTES,
    ...MEMBER_ROUTES,
    ...NOTIFICATION_ROUTES,
    ...ORGANISATION_ROUTES,
    ...PARAMETER_ROUTES,
    ...PROFILE_ROUTES,
    ...POLICY_ROUTES,
    ...SITE_ROUTES,
    ...STATISTICS_ROUTES,
    ...UNIT_ROUTES,
};
