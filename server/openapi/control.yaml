paths:
  commandGroups:
    parameters:
      - $ref: '#/parameters/SiteId'
    post:
      operationId: createCommandGroup
      summary: Send one command to many units of a site
      description: >-
        A unit that cannot take the command gets a result that says why, and does not hold up the others.
        Fails with 400 only for a value that no unit could take.
      parameters:
        - $ref: 'commands.yaml#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CommandGroupInput' }
      responses:
        '201': { $ref: '#/responses/CommandGroup' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  commandGroup:
    parameters:
      - { name: groupId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
    get:
      operationId: getCommandGroup
      summary: Get the state of every command of a group
      responses:
        '200': { $ref: '#/responses/CommandGroup' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  siteUnits:
    parameters:
      - $ref: '#/parameters/SiteId'
    patch:
      operationId: updateUnits
      summary: Set the names and zones of a site's units
      description: Changes all of the units or none.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [units]
              properties:
                units: { type: array, minItems: 1, maxItems: 2000, items: { $ref: '#/schemas/UnitChange' } }
      responses:
        '200':
          description: The units.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: 'units.yaml#/schemas/Unit' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  zonePreview:
    parameters:
      - $ref: '#/parameters/SiteId'
    post:
      operationId: previewZoneChange
      summary: Tell what giving units a zone would do to policies and thresholds, without saving
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [unit_ids, zone]
              properties:
                unit_ids:
                  { type: array, minItems: 1, maxItems: 2000, items: { $ref: 'common.yaml#/schemas/Id' } }
                zone: { type: [string, 'null'], maxLength: 60, description: Null or blank removes the zone. }
      responses:
        '200':
          description: The effects.
          content:
            application/json:
              schema:
                type: object
                required: [renamed_zone, exited_rule_names]
                properties:
                  renamed_zone:
                    description: The zone that would be renamed, and keep its policies and thresholds.
                    type: [string, 'null']
                  exited_rule_names:
                    description: The enabled policies and thresholds that at least one of the units would leave.
                    type: array
                    items: { type: string }
        default: { $ref: 'common.yaml#/responses/Problem' }

  unitMaintenance:
    parameters:
      - $ref: 'units.yaml#/parameters/UnitId'
    put:
      operationId: startMaintenance
      summary: Pause a unit's automation and notifications, or change when the pause ends
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [minutes]
              properties:
                minutes: { type: integer, minimum: 1, maximum: 1440, description: Counted from now. }
      responses:
        '200': { $ref: '#/responses/Unit' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: endMaintenance
      summary: End a unit's maintenance mode
      responses:
        '200': { $ref: '#/responses/Unit' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  SiteId: { name: siteId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }

responses:
  CommandGroup:
    description: The group.
    content:
      application/json:
        schema: { $ref: '#/schemas/CommandGroup' }
  Unit:
    description: The unit.
    content:
      application/json:
        schema: { $ref: 'units.yaml#/schemas/Unit' }

schemas:
  GroupCommandKind: { type: string, enum: [power, mode, setpoint, fan] }

  CommandGroupInput:
    type: object
    required: [unit_ids, kind, value]
    properties:
      unit_ids: { type: array, minItems: 1, maxItems: 2000, items: { $ref: 'common.yaml#/schemas/Id' } }
      kind: { $ref: '#/schemas/GroupCommandKind' }
      value: { type: string, maxLength: 200, description: As for a single command. }

  CommandGroup:
    type: object
    required: [id, site_id, kind, value, created_at, results]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/Id' }
      kind: { $ref: '#/schemas/GroupCommandKind' }
      value: { type: string }
      created_at: { $ref: 'common.yaml#/schemas/Timestamp' }
      results:
        description: One for each unit, in the order of the request.
        type: array
        items: { $ref: '#/schemas/CommandGroupResult' }

  CommandGroupResult:
    type: object
    required: [unit_id, outcome, reason, policy_name, command]
    properties:
      unit_id: { $ref: 'common.yaml#/schemas/Id' }
      outcome:
        description: Never changes. Only `queued` has a command, whose state tells the rest.
        type: string
        enum: [queued, denied, offline, unsupported]
      reason: { type: [string, 'null'], description: Why the unit got no command. }
      policy_name: { type: [string, 'null'], description: The policy that denied it. }
      command: { anyOf: [{ type: 'null' }, { $ref: 'commands.yaml#/schemas/Command' }] }

  UnitChange:
    type: object
    required: [id]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string, minLength: 1, maxLength: 60 }
      zone:
        description: >-
          Null or blank removes the zone. Text that differs from one of the site's zones only in case or spacing
          takes that zone's spelling.
        type: [string, 'null']
        maxLength: 60
