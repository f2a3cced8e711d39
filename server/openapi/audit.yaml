paths:
  audit:
    get:
      operationId: listAuditEntries
      summary: List audit entries, newest first
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/UnitFilter'
        - $ref: '#/parameters/UserFilter'
        - $ref: '#/parameters/ActionTypeFilter'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
        - $ref: '#/parameters/TimeZone'
        - $ref: '#/parameters/TemperatureUnit'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor, timezone]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/AuditEntry' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
                  timezone: { type: string, description: 'The zone of `from`, `to` and the times in `text`.' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  auditCsv:
    get:
      operationId: exportAuditEntries
      summary: Export every entry that `GET /audit` would list as CSV
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/UnitFilter'
        - $ref: '#/parameters/UserFilter'
        - $ref: '#/parameters/ActionTypeFilter'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
        - $ref: '#/parameters/TimeZone'
        - $ref: '#/parameters/TemperatureUnit'
      responses:
        '200':
          description: UTF-8 with a byte order mark, streamed.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: 'common.yaml#/responses/Problem' }

  filters:
    get:
      operationId: getAuditFilterOptions
      summary: List the users and action types that the member can filter by
      responses:
        '200':
          description: The options. Users include removed members.
          content:
            application/json:
              schema:
                type: object
                required: [users, action_types]
                properties:
                  users:
                    type: array
                    items:
                      type: object
                      required: [id, email, name]
                      properties:
                        id: { $ref: 'common.yaml#/schemas/Id' }
                        email: { type: string }
                        name: { type: [string, 'null'] }
                  action_types:
                    type: array
                    items:
                      type: object
                      required: [value, label]
                      properties:
                        value: { $ref: '#/schemas/AuditActionType' }
                        label: { type: string }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  UserFilter:
    name: user_id
    in: query
    schema: { $ref: 'common.yaml#/schemas/Id' }
  ActionTypeFilter:
    name: action_type
    in: query
    schema: { $ref: '#/schemas/AuditActionType' }
  From:
    name: from
    in: query
    description: The first day.
    schema: { $ref: '#/schemas/AuditDate' }
  To:
    name: to
    in: query
    description: The last day.
    schema: { $ref: '#/schemas/AuditDate' }
  TimeZone:
    name: timezone
    in: query
    allowReserved: true
    description: The IANA zone of days and times. With `site_id`, the site's zone applies instead.
    schema: { type: string, maxLength: 64, default: UTC }
  TemperatureUnit:
    name: temperature_unit
    in: query
    description: The unit of temperatures in text. `before` and `after` are always in °C.
    schema: { type: string, enum: [C, F], default: C }

schemas:
  AuditDate: { type: string, pattern: '^[12]\d{3}-\d{2}-\d{2}$' }
  AuditActionType:
    type: string
    enum: [control, automation, external, parameter, policy, alert, equipment, member]

  AuditText:
    description: The entry in the user's words.
    type: object
    required: [title, actor, subject, changes, result, reason]
    properties:
      title: { type: string }
      actor: { type: string }
      subject:
        description: The policy, gateway, member or other thing concerned, besides the site and the unit.
        type: [string, 'null']
      changes:
        type: array
        items:
          type: object
          required: [label, before, after]
          properties:
            label:
              { type: [string, 'null'], description: Null when the title or the subject names the value. }
            before: { type: [string, 'null'] }
            after: { type: [string, 'null'] }
      result: { type: string }
      reason: { type: [string, 'null'] }

  AuditEntry:
    type: object
    required:
      [
        id,
        org_id,
        site_id,
        site_name,
        unit_id,
        unit_name,
        user_id,
        user_email,
        actor_type,
        policy_name,
        action,
        before,
        after,
        result,
        reason,
        at,
        text,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/NullableId' }
      site_name: { type: [string, 'null'] }
      unit_id: { $ref: 'common.yaml#/schemas/NullableId' }
      unit_name: { type: [string, 'null'] }
      user_id: { $ref: 'common.yaml#/schemas/NullableId' }
      user_email: { type: [string, 'null'] }
      actor_type: { type: string, enum: [user, system, external, deleted_user] }
      policy_name:
        description: The policy that acted, or that refused the action.
        type: [string, 'null']
      action: { type: string, description: 'A `noun.verb` key, such as `site.update` or `command.setpoint`.' }
      before: { type: [object, 'null'], additionalProperties: true }
      after: { type: [object, 'null'], additionalProperties: true }
      result: { type: string, enum: [ok, failed, denied] }
      reason: { type: [string, 'null'] }
      at: { $ref: 'common.yaml#/schemas/Timestamp' }
      text: { $ref: '#/schemas/AuditText' }
