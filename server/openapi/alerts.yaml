paths:
  alerts:
    get:
      operationId: listAlerts
      summary: List alerts, newest first
      parameters:
        - name: state
          in: query
          description: '`active` is open and acknowledged together.'
          schema: { type: string, enum: [active, open, acknowledged, cleared] }
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: 'common.yaml#/parameters/UnitFilter'
        - $ref: '#/parameters/Severity'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
        - $ref: 'common.yaml#/parameters/Cursor'
        - $ref: 'common.yaml#/parameters/Limit'
      responses:
        '200':
          description: One page of alerts.
          content:
            application/json:
              schema:
                type: object
                required: [items, next_cursor]
                properties:
                  items: { type: array, items: { $ref: '#/schemas/Alert' } }
                  next_cursor: { $ref: 'common.yaml#/schemas/NextCursor' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  count:
    get:
      operationId: countOpenAlerts
      summary: Count the open and acknowledged alerts
      parameters:
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: '#/parameters/Severity'
        - $ref: '#/parameters/From'
        - $ref: '#/parameters/To'
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                type: object
                required: [open_alert_count]
                properties:
                  open_alert_count: { type: integer }
        default: { $ref: 'common.yaml#/responses/Problem' }

  trend:
    get:
      operationId: getAlertTrend
      summary: Count the alerts raised on each day
      description: Each alert counts on its own site's calendar day. The range has at most 366 days.
      parameters:
        - { name: from, in: query, required: true, schema: { $ref: '#/schemas/FilterDate' } }
        - { name: to, in: query, required: true, schema: { $ref: '#/schemas/FilterDate' } }
        - $ref: 'common.yaml#/parameters/SiteFilter'
        - $ref: '#/parameters/Severity'
      responses:
        '200':
          description: Every day of the range, in order.
          content:
            application/json:
              schema:
                type: object
                required: [days]
                properties:
                  days:
                    type: array
                    items:
                      type: object
                      required: [date, critical, warning, info]
                      properties:
                        date: { type: string }
                        critical: { type: integer }
                        warning: { type: integer }
                        info: { type: integer }
        default: { $ref: 'common.yaml#/responses/Problem' }

  alert:
    parameters:
      - $ref: '#/parameters/AlertId'
    get:
      operationId: getAlert
      summary: Get an alert with its evidence and timeline
      responses:
        '200': { $ref: '#/responses/AlertDetail' }
        default: { $ref: 'common.yaml#/responses/Problem' }

  acknowledge:
    parameters:
      - $ref: '#/parameters/AlertId'
    post:
      operationId: acknowledgeAlert
      summary: Acknowledge an open alert
      description: Gives 409 `alert_acknowledged` or `alert_cleared` when the alert is no longer open.
      requestBody:
        required: false
        content:
          application/json:
            schema:
              type: object
              properties:
                note: { type: [string, 'null'], maxLength: 500 }
                ack_note: { type: [string, 'null'], maxLength: 500, description: The same as `note`. }
      responses:
        '200': { $ref: '#/responses/AlertDetail' }
        default: { $ref: 'common.yaml#/responses/Problem' }

parameters:
  AlertId: { name: alertId, in: path, required: true, schema: { $ref: 'common.yaml#/schemas/Id' } }
  Severity: { name: severity, in: query, schema: { $ref: '#/schemas/Severity' } }
  From:
    name: from
    in: query
    description: Only alerts raised on or after this day, in their site's time zone.
    schema: { $ref: '#/schemas/FilterDate' }
  To:
    name: to
    in: query
    description: Only alerts raised on or before this day, in their site's time zone.
    schema: { $ref: '#/schemas/FilterDate' }

responses:
  AlertDetail:
    description: The alert.
    content:
      application/json:
        schema: { $ref: '#/schemas/AlertDetail' }

schemas:
  FilterDate: { type: string, format: date, pattern: '^[12]' }
  Severity: { type: string, enum: [info, warning, critical] }
  NullableSeverity: { anyOf: [{ type: 'null' }, { $ref: '#/schemas/Severity' }] }

  Alert:
    type: object
    required:
      - id
      - site_id
      - site_name
      - timezone
      - unit_id
      - gateway_id
      - source_name
      - has_unit
      - kind
      - code
      - title
      - description
      - severity
      - state
      - occurrence_count
      - raised_at
      - ack_at
      - ack_by
      - ack_by_name
      - ack_note
      - cleared_at
    properties:
      id: { $ref: 'common.yaml#/schemas/Id' }
      site_id: { $ref: 'common.yaml#/schemas/Id' }
      site_name: { type: string }
      timezone: { type: string, description: The site's. }
      unit_id: { $ref: 'common.yaml#/schemas/NullableId' }
      gateway_id: { $ref: 'common.yaml#/schemas/NullableId' }
      source_name: { type: string, description: "The unit's name, or the gateway's if there is no unit." }
      has_unit: { type: boolean, description: The alert's unit is still in service at this site. }
      kind: { type: string, description: A key from `src/alerts/alertKinds.js`. }
      code: { type: string, description: "The equipment's fault code, or a key that is not meant for users." }
      title: { type: string }
      description: { type: string }
      severity: { $ref: '#/schemas/Severity' }
      state: { type: string, enum: [open, acknowledged, cleared] }
      occurrence_count: { type: integer, description: 'One, plus each return within 10 min of clearing.' }
      raised_at: { $ref: 'common.yaml#/schemas/Timestamp' }
      ack_at: { $ref: 'common.yaml#/schemas/NullableTimestamp' }
      ack_by: { $ref: 'common.yaml#/schemas/NullableId' }
      ack_by_name: { type: [string, 'null'], description: Also null once that user is deleted. }
      ack_note: { type: [string, 'null'] }
      cleared_at: { $ref: 'common.yaml#/schemas/NullableTimestamp' }

  AlertDetail:
    allOf:
      - $ref: '#/schemas/Alert'
      - type: object
        required: [evidence, timeline]
        properties:
          evidence:
            description: What the server saw when it last raised the alert. The fields depend on `kind`.
            type: object
            additionalProperties: true
          snapshot: { $ref: 'diagnostics.yaml#/schemas/AlertSnapshot' }
          timeline:
            description: Oldest first, with the last 20 recurrences.
            type: array
            items:
              type: object
              required: [type, at]
              properties:
                type: { type: string, enum: [raised, acknowledged, cleared, reopened, source_removed] }
                at: { $ref: 'common.yaml#/schemas/Timestamp' }
