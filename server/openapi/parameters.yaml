paths:
  unitParameters:
    parameters:
      - $ref: 'units.yaml#/parameters/UnitId'
    get:
      operationId: listParameters
      summary: List a unit's service parameters
      description: A value is written with a command of kind `parameter`.
      responses:
        '200':
          description: The parameters in the gateway's order, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Parameter' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

schemas:
  Parameter:
    type: object
    required:
      [
        id,
        unit_id,
        code,
        label,
        value,
        value_type,
        unit,
        quantity,
        min,
        max,
        step,
        options,
        writable,
        updated_at,
        revision,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      unit_id: { $ref: 'common.yaml#/schemas/Id' }
      code: { type: string }
      label: { type: string }
      value:
        description: Decimal text, one of `options`, `true` or `false`, or free text. Null when there is no value.
        type: [string, 'null']
      value_type: { type: string, enum: [number, enum, bool, text] }
      unit: { type: [string, 'null'], description: 'The symbol of the measurement unit, such as `kPa`.' }
      quantity:
        description: Marks a value, with its `min`, `max` and `step`, as in °C or as a difference in K.
        type: [string, 'null']
        enum: [temperature, temperature_difference, null]
      min: { type: [number, 'null'] }
      max: { type: [number, 'null'] }
      step: { type: [number, 'null'], description: 'A written number is rounded to a multiple of it.' }
      options: { type: [array, 'null'], items: { type: string } }
      writable: { type: boolean }
      updated_at: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      revision:
        { type: number, description: 'Orders two copies of a parameter, like the `revision` of a unit.' }
