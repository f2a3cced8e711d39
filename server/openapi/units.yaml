paths:
  units:
    get:
      operationId: searchUnits
      summary: Find units by name, zone or address across the member's sites
      parameters:
        - {
            name: search,
            in: query,
            required: true,
            allowReserved: true,
            schema: { type: string, minLength: 1, maxLength: 60 },
          }
        - $ref: 'common.yaml#/parameters/Limit'
      responses:
        '200':
          description: The first matches, on one page.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Unit' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  unit:
    parameters:
      - $ref: '#/parameters/UnitId'
    get:
      operationId: getUnit
      summary: Get a unit
      responses:
        '200':
          description: The unit.
          content:
            application/json:
              schema: { $ref: '#/schemas/UnitDetail' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  UnitId: { name: unitId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }

schemas:
  Mode: { type: string, enum: [cool, heat, fan, dry, auto] }
  FanSpeed: { type: string, enum: [low, med, high, auto] }

  Unit:
    type: object
    required:
      [
        id,
        gateway_id,
        site_id,
        address,
        name,
        zone,
        brand,
        power,
        mode,
        setpoint,
        room_temp,
        fan,
        error_code,
        filter_dirty,
        open_alert_count,
        worst_alert_severity,
        maintenance_until,
        maintenance_by_name,
        online,
        gateway_online,
        last_seen,
        updated_at,
        modes,
        fan_speeds,
        setpoint_min,
        setpoint_max,
        setpoint_step,
        revision,
      ]
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      gateway_id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/Id' }
      address: { type: string }
      name: { type: string }
      zone: { type: [string, 'null'] }
      brand: { type: [string, 'null'] }
      power: { type: [boolean, 'null'] }
      mode: { type: [string, 'null'], description: "A `Mode`, or the equipment's own word." }
      setpoint: { type: [number, 'null'], description: As reported. It can lie outside 16–32. }
      room_temp: { type: [number, 'null'] }
      fan: { type: [string, 'null'], description: "A `FanSpeed`, or the equipment's own word." }
      error_code: { type: [string, 'null'] }
      filter_dirty: { type: [boolean, 'null'] }
      open_alert_count: { type: integer, description: Open and acknowledged alerts. }
      worst_alert_severity: { $ref: 'alerts.yaml#/schemas/NullableSeverity' }
      maintenance_until: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      maintenance_by_name: { type: [string, 'null'], description: Null also once that account is deleted. }
      online:
        {
          type: boolean,
          description: 'The gateway is online and the unit answers. If not, the values are old.',
        }
      gateway_online: { type: boolean }
      last_seen: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      updated_at: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      modes: { type: array, items: { $ref: '#/schemas/Mode' } }
      fan_speeds: { type: array, items: { $ref: '#/schemas/FanSpeed' } }
      setpoint_min: { type: number, description: The lowest setpoint that a command may ask for. }
      setpoint_max: { type: number }
      setpoint_step: { type: number, description: "0.5, or the unit's coarser step." }
      revision:
        description: Orders two copies of a unit. The higher one was read later, and may hold the same values.
        type: number

  UnitDetail:
    allOf:
      - $ref: '#/schemas/Unit'
      - type: object
        required: [site, policies]
        properties:
          policies: { $ref: 'policies.yaml#/schemas/UnitPolicies' }
          site: { $ref: 'sites.yaml#/schemas/Site' }
