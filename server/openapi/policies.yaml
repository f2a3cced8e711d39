paths:
  policies:
    get:
      operationId: listPolicies
      summary: List policies, newest first
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/Limit'
      responses:
        '200':
          description: A page of policies.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Policy' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createPolicy
      summary: Create a policy
      description: >-
        Gives 422 `policy_conflict`, with the other policy's name, when a unit would be left with no allowed setpoint
        or mode. A site has at most 100 policies.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/PolicyInput'
                - type: object
                  required: [site_id]
                  properties:
                    site_id: { $ref: 'common.yaml#/schemas/Id' }
      responses:
        '201': { $ref: '#/responses/Policy' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    put:
      operationId: updatePolicyById
      summary: Change the policy whose id is in the body
      description: The same as `PUT /policies/{policyId}`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/PolicyEdit'
                - type: object
                  required: [id]
                  properties:
                    id: { $ref: 'common.yaml#/schemas/Id' }
      responses:
        '200': { $ref: '#/responses/Policy' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  policy:
    parameters:
      - { name: policyId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
    get:
      operationId: getPolicy
      summary: Get a policy
      responses:
        '200': { $ref: '#/responses/Policy' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    put:
      operationId: updatePolicy
      summary: Change a policy
      description: Gives 409 `edit_conflict` for an outdated `version`, and 422 `policy_conflict` as on creation.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/PolicyEdit' }
      responses:
        '200': { $ref: '#/responses/Policy' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deletePolicy
      summary: Delete a policy
      responses:
        '204': { description: The policy is deleted. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  preview:
    post:
      operationId: previewPolicy
      summary: Work out what saving a policy would do, without saving it
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - $ref: '#/schemas/PolicyRule'
                - type: object
                  required: [site_id]
                  properties:
                    site_id: { $ref: 'common.yaml#/schemas/Id' }
                    id: { $ref: 'common.yaml#/schemas/Id', description: The policy that is being edited. }
      responses:
        '200':
          description: The effects.
          content:
            application/json:
              schema: { $ref: '#/schemas/PolicyPreview' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  scheduleExceptions:
    parameters:
      - $ref: 'sites.yaml#/parameters/SiteId'
    get:
      operationId: listScheduleExceptions
      summary: List a site's current and future holidays by date
      responses:
        '200':
          description: The holidays, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/ScheduleException' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createScheduleException
      summary: Add a holiday, on which schedules switch no unit on
      description: A holiday lasts at most 366 days, and a site has at most 100 that have not ended.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, start_date]
              properties:
                name: { $ref: 'common.yaml#/schemas/Name' }
                start_date: { $ref: '#/schemas/CalendarDate' }
                end_date:
                  { $ref: '#/schemas/CalendarDate', description: Inclusive. Defaults to `start_date`. }
      responses:
        '201':
          description: The holiday.
          content:
            application/json:
              schema: { $ref: '#/schemas/ScheduleException' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  scheduleException:
    parameters:
      - { name: exceptionId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
    delete:
      operationId: deleteScheduleException
      summary: Delete a holiday
      responses:
        '204': { description: The holiday is deleted. }
        default: { $ref: 'common.yaml#/responses/Problem' }

responses:
  Policy:
    description: The policy.
    content:
      application/json:
        schema: { $ref: '#/schemas/Policy' }

schemas:
  PolicyType: { type: string, enum: [setpoint_limits, mode_lock, schedule, auto_off] }
  PolicyScope:
    description: Whether the policy targets its `unit_ids`, every unit in its `zones`, or every unit of the site.
    type: string
    enum: [units, zones, site]
  TargetZones:
    description: Text that differs from one of the site's zones only in case or spacing takes that zone's spelling.
    type: array
    maxItems: 100
    items: { type: string, minLength: 1, maxLength: 60 }

  Setpoint: { type: number, minimum: 16, maximum: 32 }
  CalendarDate: { type: string, pattern: '^2\d{3}-\d{2}-\d{2}$', description: "In the site's time zone." }

  UnitAction:
    description: What to set. Anything left out stays as it is.
    type: object
    additionalProperties: false
    properties:
      power: { type: boolean }
      mode: { $ref: 'units.yaml#/schemas/Mode' }
      setpoint: { $ref: '#/schemas/Setpoint' }
      fan: { $ref: 'units.yaml#/schemas/FanSpeed' }

  ScheduleEntry:
    type: object
    required: [weekdays, time, action]
    properties:
      weekdays:
        description: 1 is Monday, and 7 is Sunday.
        type: array
        minItems: 1
        maxItems: 7
        items: { type: integer, minimum: 1, maximum: 7 }
      time: { type: string, pattern: '^([01]?\d|2[0-3]):[0-5]\d$', description: "In the site's time zone." }
      action: { $ref: '#/schemas/UnitAction' }

  PolicyConfig:
    description: >-
      `setpoint_limits` needs `min` and `max`, `mode_lock` the allowed `modes`, `schedule` its `entries`, and
      `auto_off` its `minutes`.
    type: object
    properties:
      min: { $ref: '#/schemas/Setpoint' }
      max: { $ref: '#/schemas/Setpoint' }
      modes: { type: array, maxItems: 5, items: { $ref: 'units.yaml#/schemas/Mode' } }
      entries: { type: array, maxItems: 20, items: { $ref: '#/schemas/ScheduleEntry' } }
      minutes: { type: integer, minimum: 1, maximum: 1440 }

  PolicyRule:
    description: >-
      Without `scope`, a non-empty `unit_ids` or `zones` decides it. An edit that gives no targets keeps the current
      ones.
    type: object
    required: [type, config]
    properties:
      type: { $ref: '#/schemas/PolicyType' }
      scope: { $ref: '#/schemas/PolicyScope' }
      unit_ids: { type: array, maxItems: 5000, items: { $ref: 'common.yaml#/schemas/Id' } }
      zones: { $ref: '#/schemas/TargetZones' }
      config: { $ref: '#/schemas/PolicyConfig' }
      enabled: { type: boolean, description: 'Defaults to true, or on an edit to the current value.' }

  PolicyInput:
    allOf:
      - $ref: '#/schemas/PolicyRule'
      - type: object
        required: [name]
        properties:
          name: { $ref: 'common.yaml#/schemas/Name' }

  PolicyEdit:
    allOf:
      - $ref: '#/schemas/PolicyInput'
      - type: object
        properties:
          version: { type: integer, description: The version that this edit started from. }

  PlannedAction:
    anyOf:
      - type: 'null'
      - type: object
        required: [at, action, policy_id, policy_name]
        properties:
          at: { $ref: 'common.yaml#/schemas/Timestamp' }
          action: { $ref: '#/schemas/UnitAction' }
          policy_id: { $ref: 'common.yaml#/schemas/Id' }
          policy_name: { type: string }

  Policy:
    type: object
    required:
      [
        id,
        site_id,
        name,
        type,
        scope,
        unit_ids,
        zones,
        config,
        enabled,
        version,
        updated_by,
        updated_at,
        unit_count,
        correction_count,
        next_action,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      type: { $ref: '#/schemas/PolicyType' }
      scope: { $ref: '#/schemas/PolicyScope' }
      unit_ids: { type: array, items: { type: string } }
      zones: { type: array, items: { type: string } }
      config: { $ref: '#/schemas/PolicyConfig' }
      enabled: { type: boolean }
      version: { type: integer, description: Increases with each change. }
      updated_by: { $ref: 'common.yaml#/schemas/NullableId' }
      updated_at: { $ref: 'common.yaml#/schemas/Timestamp' }
      unit_count: { type: integer, description: The units that it targets now. }
      correction_count: { type: integer, description: Its corrections in the last 24 hours. }
      next_action:
        description: A schedule's next entry, holidays considered, or the next switch-off of an auto-off.
        $ref: '#/schemas/PlannedAction'

  PolicyPreview:
    type: object
    required: [unit_count, changes, conflict, warnings]
    properties:
      unit_count: { type: integer, description: The units that the policy targets. }
      changes:
        description: Running units that break the policy now, and that the server would correct.
        type: array
        items:
          type: object
          required: [unit_id, unit_name, before, after]
          properties:
            unit_id: { $ref: 'common.yaml#/schemas/Id' }
            unit_name: { type: string }
            before: { type: object, description: The reported values of the fields in `after`. }
            after: { $ref: '#/schemas/UnitAction' }
      conflict:
        { type: [string, 'null'], description: 'Why saving would be refused, as a message for the user.' }
      warnings:
        description: Messages for the user on schedule entries that limits or locks would override.
        type: array
        items: { type: string }

  UnitPolicies:
    description: The combined effect of the enabled policies that target a unit.
    type: object
    required: [setpoint_limits, mode_lock, next_action]
    properties:
      setpoint_limits:
        type: [object, 'null']
        required: [min, max, policy_names]
        properties:
          min: { type: number }
          max:
            {
              type: number,
              description: Below `min` when the unit has joined policies that contradict each other.,
            }
          policy_names: { type: array, items: { type: string } }
      mode_lock:
        type: [object, 'null']
        required: [modes, policy_names]
        properties:
          modes: { type: array, items: { $ref: 'units.yaml#/schemas/Mode' } }
          policy_names: { type: array, items: { type: string } }
      next_action: { $ref: '#/schemas/PlannedAction' }

  ScheduleException:
    type: object
    required: [id, site_id, name, start_date, end_date]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/Id' }
      name: { type: string }
      start_date: { $ref: '#/schemas/CalendarDate' }
      end_date: { $ref: '#/schemas/CalendarDate' }
