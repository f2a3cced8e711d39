paths:
  usage:
    get:
      operationId: getUsage
      summary: Get the usage of a site or a unit by day, week or month
      description: |
        Give `site_id`, `unit_id` or both. With both, the result is the unit's usage while it was at that site.
        Dates are in the site's time zone, weeks start on Monday, and a range has at most 731 days.
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/UnitFilter'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
        - $ref: '#/parameters/Interval'
      responses:
        '200':
          description: The usage.
          content:
            application/json:
              schema: { $ref: '#/schemas/Usage' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  usageCsv:
    get:
      operationId: exportUsage
      summary: Export the periods of `GET /usage` as CSV
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/UnitFilter'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
        - $ref: '#/parameters/Interval'
        - { name: temperature_unit, in: query, schema: { type: string, enum: [C, F], default: C } }
      responses:
        '200':
          description: UTF-8 with a byte order mark. The figures of a period without data are empty.
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: 'common.yaml#/responses/Problem' }

  usageSamples:
    get:
      operationId: listUsageSamples
      summary: List a unit's hourly samples, which are kept for 92 days
      parameters:
        - { name: unit_id, in: query, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
      responses:
        '200':
          description: The hours that have data, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/UsageSample' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  unitHistory:
    get:
      operationId: listUnitHistory
      summary: List a unit's last 24 hours in 15-minute buckets
      parameters:
        - { name: unitId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
      responses:
        '200':
          description: 97 buckets, oldest first. The last one is still open.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/HistoryBucket' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  From:
    name: from
    in: query
    description: The first day. By default the range has 14 days, 12 weeks or 6 months.
    schema: { $ref: '#/schemas/UsageDate' }
  To:
    name: to
    in: query
    description: The last day, by default today.
    schema: { $ref: '#/schemas/UsageDate' }
  Interval:
    name: interval
    in: query
    schema: { type: string, enum: [day, week, month], default: day }

schemas:
  UsageDate: { type: string, pattern: '^[12]\d{3}-\d{2}-\d{2}$' }

  Averages:
    type: object
    required: [avg_setpoint, avg_room_temp]
    properties:
      avg_setpoint: { type: [number, 'null'], description: Weighted by the time on with a known setpoint. }
      avg_room_temp: { type: [number, 'null'], description: 'Weighted by time, whether on or off.' }

  UsageFigures:
    allOf:
      - $ref: '#/schemas/Averages'
      - type: object
        required: [operating_hours, coverage]
        properties:
          operating_hours: { type: [number, 'null'], description: Null when there is no data. }
          coverage:
            description: The observed share of the units' time at the site, 0 to 1. Null when no unit was there.
            type: [number, 'null']

  UsagePeriod:
    allOf:
      - $ref: '#/schemas/UsageFigures'
      - type: object
        required: [from, to]
        properties:
          from: { $ref: '#/schemas/UsageDate' }
          to: { $ref: '#/schemas/UsageDate' }

  UnitUsage:
    allOf:
      - $ref: '#/schemas/UsageFigures'
      - type: object
        required: [unit_id, name, zone, is_active]
        properties:
          unit_id: { $ref: 'common.yaml#/schemas/Id' }
          name: { type: string }
          zone: { type: [string, 'null'] }
          is_active: { type: boolean, description: False once the unit is decommissioned or at another site. }

  Usage:
    type: object
    required: [from, to, totals, periods, units]
    properties:
      from: { $ref: '#/schemas/UsageDate' }
      to: { $ref: '#/schemas/UsageDate' }
      totals: { $ref: '#/schemas/UsageFigures' }
      periods:
        description: Every period of the range. The first and the last are clipped to it.
        type: array
        items: { $ref: '#/schemas/UsagePeriod' }
      units:
        description: The units that were at the site in the range, most used first.
        type: array
        items: { $ref: '#/schemas/UnitUsage' }

  SampleValues:
    allOf:
      - $ref: '#/schemas/Averages'
      - type: object
        required: [on_minutes, observed_minutes]
        properties:
          on_minutes: { type: integer }
          observed_minutes: { type: integer }

  UsageSample:
    allOf:
      - $ref: '#/schemas/SampleValues'
      - type: object
        required: [unit_id, hour]
        properties:
          unit_id: { $ref: 'common.yaml#/schemas/Id' }
          hour: { $ref: 'common.yaml#/schemas/Timestamp' }

  HistoryBucket:
    allOf:
      - $ref: '#/schemas/SampleValues'
      - type: object
        required: [time]
        properties:
          time: { $ref: 'common.yaml#/schemas/Timestamp' }
