paths:
  audit:
    get:
      operationId: listAuditEntries
      summary: List audit entries, newest first
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/Limit'
      responses:
        '200':
          description: One page of entries.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/AuditEntry' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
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
        actor_type,
        policy_name,
        action,
        before,
        after,
        result,
        reason,
        at,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/NullableId' }
      site_name: { type: [string, 'null'] }
      unit_id: { $ref: 'common.yaml#/schemas/NullableId' }
      unit_name: { type: [string, 'null'] }
      user_id: { $ref: 'common.yaml#/schemas/NullableId' }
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
