paths:
  siteThresholds:
    parameters:
      - $ref: 'sites.yaml#/parameters/SiteId'
    get:
      operationId: listThresholds
      summary: List a site's temperature thresholds
      description: With `unit_id`, only those that apply to that unit.
      parameters:
        - $ref: 'common.yaml#/parameters/UnitFilter'
      responses:
        '200':
          description: The thresholds, oldest first, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Threshold' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    post:
      operationId: createThreshold
      summary: Add a temperature threshold
      description: A site has at most 50.
      requestBody: { $ref: '#/requestBodies/Threshold' }
      responses:
        '201': { $ref: '#/responses/Threshold' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  threshold:
    parameters:
      - { name: thresholdId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
    put:
      operationId: updateThreshold
      summary: Edit a temperature threshold
      description: >-
        Targets and `enabled` keep their values when they are left out. Gives 409 `edit_conflict` for an outdated
        `version`.
      requestBody: { $ref: '#/requestBodies/Threshold' }
      responses:
        '200': { $ref: '#/responses/Threshold' }
        default: { $ref: 'common.yaml#/responses/Problem' }
    delete:
      operationId: deleteThreshold
      summary: Delete a temperature threshold
      responses:
        '204': { description: Deleted. Its open alerts clear within a minute. }
        default: { $ref: 'common.yaml#/responses/Problem' }

  parameterHistory:
    parameters:
      - $ref: 'units.yaml#/parameters/UnitId'
    get:
      operationId: getParameterHistory
      summary: Get the history of a numeric service parameter
      parameters:
        - name: code
          in: query
          required: true
          allowReserved: true
          schema: { type: string, minLength: 1, maxLength: 100 }
        - name: period
          in: query
          description: '`day` is 24 h in steps of 15 min, and `week` is 7 days in hourly averages.'
          schema: { type: string, enum: [day, week], default: day }
      responses:
        '200':
          description: Values in the parameter's own unit. Null means that there is no sample.
          content:
            application/json:
              schema:
                type: object
                required: [min, max, average, points]
                properties:
                  min: { type: [number, 'null'] }
                  max: { type: [number, 'null'] }
                  average: { type: [number, 'null'] }
                  points:
                    type: array
                    items:
                      type: object
                      required: [time, value]
                      properties:
                        time: { $ref: 'common.yaml#/schemas/Timestamp' }
                        value: { type: [number, 'null'] }
        default: { $ref: 'common.yaml#/responses/Problem' }

requestBodies:
  Threshold:
    required: true
    content:
      application/json:
        schema: { $ref: '#/schemas/ThresholdInput' }

responses:
  Threshold:
    description: The threshold.
    content:
      application/json:
        schema: { $ref: '#/schemas/Threshold' }

schemas:
  ThresholdInput:
    type: object
    required: [name, direction, temperature, delay_minutes, severity]
    properties:
      name: { $ref: 'common.yaml#/schemas/Name' }
      scope: { type: string, enum: [units, zones, site] }
      unit_ids: { type: array, maxItems: 1000, items: { $ref: 'common.yaml#/schemas/Id' } }
      zones: { $ref: 'policies.yaml#/schemas/TargetZones' }
      direction: { type: string, enum: [above, below] }
      temperature: { type: number, minimum: -20, maximum: 60, description: The room temperature in °C. }
      delay_minutes:
        description: How long the room must stay past the temperature before the alert opens.
        type: integer
        minimum: 1
        maximum: 240
      severity: { $ref: 'alerts.yaml#/schemas/Severity' }
      enabled: { type: boolean }
      version:
        description: Increases with each change. An edit sends the one that it started from, or none to overwrite any.
        type: integer

  Threshold:
    allOf:
      - $ref: '#/schemas/ThresholdInput'
      - type: object
        required: [id, site_id, scope, unit_ids, zones, enabled, version]
        properties:
          id: { $ref: 'common.yaml#/schemas/Id' }
          site_id: { $ref: 'common.yaml#/schemas/Id' }

  AlertSnapshot:
    description: The unit when the alert was first raised. Null for a gateway, and for a unit that never answered.
    type: [object, 'null']
    required: [state, parameters]
    properties:
      state:
        type: object
        required: [reachable, power, mode, setpoint, room_temp, fan, error_code]
        properties:
          reachable:
            { type: boolean, description: 'When false, the values are the last that the unit reported.' }
          power: { type: [boolean, 'null'] }
          mode: { type: [string, 'null'] }
          setpoint: { type: [number, 'null'] }
          room_temp: { type: [number, 'null'] }
          fan: { type: [string, 'null'] }
          error_code: { type: [string, 'null'] }
      parameters:
        description: Null for a member without `parameter.read`.
        type: [array, 'null']
        items:
          type: object
          required: [code, label, value, value_type, unit, quantity]
          properties:
            code: { type: string }
            label: { type: string }
            value: { type: string }
            value_type: { type: string, enum: [number, enum, bool, text] }
            unit: { type: [string, 'null'] }
            quantity: { type: [string, 'null'] }
