paths:
  unitCommands:
    parameters:
      - $ref: 'units.yaml#/parameters/UnitId'
    post:
      operationId: createCommand
      summary: Send a command to a unit
      description: >-
        Fails with 400 for a value that the unit cannot take, 409 `gateway_offline` or `unit_unreachable`,
        or 422 `policy_violation`.
      parameters:
        - $ref: '#/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/schemas/CommandInput' }
      responses:
        '201': { $ref: '#/responses/Command' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  command:
    parameters:
      - { name: commandId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
    get:
      operationId: getCommand
      summary: Get a command's state
      responses:
        '200': { $ref: '#/responses/Command' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  IdempotencyKey:
    name: Idempotency-Key
    in: header
    description: A repeated request with the same key returns the first one's result.
    schema: { type: string, minLength: 1, maxLength: 100 }

responses:
  Command:
    description: The command.
    content:
      application/json:
        schema: { $ref: '#/schemas/Command' }

schemas:
  CommandKind: { type: string, enum: [power, mode, setpoint, fan, parameter] }

  CommandInput:
    type: object
    required: [kind, value]
    properties:
      kind: { $ref: '#/schemas/CommandKind' }
      value:
        description: '`on` or `off`, a `Mode`, a setpoint such as `23.5`, a `FanSpeed`, or a parameter value.'
        type: string
        maxLength: 200
      param_code: { type: string, maxLength: 32 }

  Command:
    type: object
    required: [id, org_id, unit_id, user_id, kind, param_code, value, state, reason, created_at, resolved_at]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      org_id: { $ref: 'common.yaml#/schemas/Id' }
      unit_id: { $ref: 'common.yaml#/schemas/Id' }
      user_id: { $ref: 'common.yaml#/schemas/NullableId' }
      group_id: { $ref: 'common.yaml#/schemas/NullableId' }
      kind: { $ref: '#/schemas/CommandKind' }
      param_code: { type: [string, 'null'] }
      value: { type: string }
      state:
        description: Only moves forward. The last three are final.
        type: string
        enum: [pending, sent, applied, failed, expired]
      reason:
        { type: [string, 'null'], description: 'The phrase that follows "Failed:", when failed or expired.' }
      created_at: { $ref: 'common.yaml#/schemas/Timestamp' }
      resolved_at: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
