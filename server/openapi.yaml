openapi: 3.1.0
info:
  title: Plenum API
  version: 1.1.0
  description: |
    Temperatures are in °C. Errors are RFC 9457 problem details with a stable `code`.

    The `Organisation-Id` header selects the membership; a user who has exactly one may leave it out. An id outside
    the member's organisation or sites gives 404.

    Live rows arrive over a WebSocket at `/live`: see the `LiveClientMessage` and `LiveServerMessage` schemas.
servers:
  - url: /
security:
  - bearer: []

paths:
  /health: { $ref: 'openapi/common.yaml#/paths/health' }

  /auth/signup: { $ref: 'openapi/accounts.yaml#/paths/signUp' }
  /auth/signin: { $ref: 'openapi/accounts.yaml#/paths/signIn' }
  /auth/refresh: { $ref: 'openapi/accounts.yaml#/paths/refresh' }
  /auth/signout: { $ref: 'openapi/accounts.yaml#/paths/signOut' }
  /auth/forgot-password: { $ref: 'openapi/accounts.yaml#/paths/forgotPassword' }
  /auth/reset-password: { $ref: 'openapi/accounts.yaml#/paths/resetPassword' }
  /me: { $ref: 'openapi/accounts.yaml#/paths/me' }
  /me/password: { $ref: 'openapi/accounts.yaml#/paths/password' }
  /me/email/send-code: { $ref: 'openapi/accounts.yaml#/paths/sendEmailCode' }
  /me/email/confirm: { $ref: 'openapi/accounts.yaml#/paths/confirmEmail' }
  /me/sole-admin-organisations: { $ref: 'openapi/accounts.yaml#/paths/soleAdminOrganisations' }

  /organisations: { $ref: 'openapi/organisations.yaml#/paths/organisations' }
  /organisation: { $ref: 'openapi/organisations.yaml#/paths/organisation' }
  /organisation/leave: { $ref: 'openapi/members.yaml#/paths/leaveOrganisation' }

  /users: { $ref: 'openapi/members.yaml#/paths/members' }
  /users/{memberId}: { $ref: 'openapi/members.yaml#/paths/member' }
  /users/{memberId}/resend: { $ref: 'openapi/members.yaml#/paths/resendInvite' }
  /invites/accept: { $ref: 'openapi/members.yaml#/paths/acceptInvite' }

  /sites: { $ref: 'openapi/sites.yaml#/paths/sites' }
  /sites/{siteId}: { $ref: 'openapi/sites.yaml#/paths/site' }

  /gateways/claim: { $ref: 'openapi/gateways.yaml#/paths/claim' }
  /gateways/{gatewayId}: { $ref: 'openapi/gatewayLifeCycle.yaml#/paths/gateway' }
  /gateways/{gatewayId}/move: { $ref: 'openapi/gatewayLifeCycle.yaml#/paths/move' }
  /gateways/{gatewayId}/replace: { $ref: 'openapi/gatewayLifeCycle.yaml#/paths/replace' }

  /units: { $ref: 'openapi/units.yaml#/paths/units' }
  /units/{unitId}: { $ref: 'openapi/units.yaml#/paths/unit' }
  /units/{unitId}/decommission: { $ref: 'openapi/gatewayLifeCycle.yaml#/paths/decommissionUnit' }
  /units/{unitId}/parameters: { $ref: 'openapi/parameters.yaml#/paths/unitParameters' }
  /units/{unitId}/parameter-history: { $ref: 'openapi/diagnostics.yaml#/paths/parameterHistory' }

  /units/{unitId}/commands: { $ref: 'openapi/commands.yaml#/paths/unitCommands' }
  /commands/{commandId}: { $ref: 'openapi/commands.yaml#/paths/command' }
  /sites/{siteId}/command-groups: { $ref: 'openapi/control.yaml#/paths/commandGroups' }
  /command-groups/{groupId}: { $ref: 'openapi/control.yaml#/paths/commandGroup' }

  /sites/{siteId}/units: { $ref: 'openapi/control.yaml#/paths/siteUnits' }
  /sites/{siteId}/zones/preview: { $ref: 'openapi/control.yaml#/paths/zonePreview' }
  /units/{unitId}/maintenance: { $ref: 'openapi/control.yaml#/paths/unitMaintenance' }

  /me/notifications: { $ref: 'openapi/notifications.yaml#/paths/settings' }
  /me/notifications/test: { $ref: 'openapi/notifications.yaml#/paths/test' }
  /me/push-token: { $ref: 'openapi/notifications.yaml#/paths/pushToken' }

  /alerts: { $ref: 'openapi/alerts.yaml#/paths/alerts' }
  /alerts/count: { $ref: 'openapi/alerts.yaml#/paths/count' }
  /alerts/trend: { $ref: 'openapi/alerts.yaml#/paths/trend' }
  /alerts/{alertId}: { $ref: 'openapi/alerts.yaml#/paths/alert' }
  /alerts/{alertId}/ack: { $ref: 'openapi/alerts.yaml#/paths/acknowledge' }

  /policies: { $ref: 'openapi/policies.yaml#/paths/policies' }
  /policies/preview: { $ref: 'openapi/policies.yaml#/paths/preview' }
  /policies/{policyId}: { $ref: 'openapi/policies.yaml#/paths/policy' }
  /sites/{siteId}/schedule-exceptions: { $ref: 'openapi/policies.yaml#/paths/scheduleExceptions' }
  /schedule-exceptions/{exceptionId}: { $ref: 'openapi/policies.yaml#/paths/scheduleException' }
  /sites/{siteId}/thresholds: { $ref: 'openapi/diagnostics.yaml#/paths/siteThresholds' }
  /thresholds/{thresholdId}: { $ref: 'openapi/diagnostics.yaml#/paths/threshold' }

  /usage: { $ref: 'openapi/statistics.yaml#/paths/usage' }
  /usage.csv: { $ref: 'openapi/statistics.yaml#/paths/usageCsv' }
  /usage/samples: { $ref: 'openapi/statistics.yaml#/paths/usageSamples' }
  /units/{unitId}/history: { $ref: 'openapi/statistics.yaml#/paths/unitHistory' }
  /sites/{siteId}/report: { $ref: 'openapi/reports.yaml#/paths/siteReport' }

  /audit: { $ref: 'openapi/audit.yaml#/paths/audit' }
  /audit.csv: { $ref: 'openapi/audit.yaml#/paths/auditCsv' }
  /audit/filters: { $ref: 'openapi/audit.yaml#/paths/filters' }

components:
  securitySchemes:
    bearer: { type: http, scheme: bearer }
  schemas:
    LiveClientMessage: { $ref: 'openapi/live.yaml#/schemas/LiveClientMessage' }
    LiveServerMessage: { $ref: 'openapi/live.yaml#/schemas/LiveServerMessage' }
