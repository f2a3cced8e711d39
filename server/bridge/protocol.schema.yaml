$id: plenum-gateway-protocol
description: >-
  Version 1 of the gateway protocol: one JSON message per WebSocket text frame. Times are milliseconds since the
  Unix epoch, temperatures are in °C, and receivers ignore properties that they do not know.

$defs:
  BridgeMessage:
    type: object
    discriminator: { propertyName: type }
    required: [type]
    oneOf:
      - $ref: '#/$defs/Handshake'
      - $ref: '#/$defs/Heartbeat'
      - $ref: '#/$defs/Inventory'
      - $ref: '#/$defs/ReportMessage'
      - $ref: '#/$defs/ParameterReport'
      - $ref: '#/$defs/CommandResult'

  ServerMessage:
    type: object
    discriminator: { propertyName: type }
    required: [type]
    oneOf:
      - $ref: '#/$defs/HandshakeAck'
      - $ref: '#/$defs/ClaimState'
      - $ref: '#/$defs/ReportAck'
      - $ref: '#/$defs/Command'
      - $ref: '#/$defs/CommandResultAck'
      - $ref: '#/$defs/ParameterSubscription'

  Handshake:
    description: The first message of every connection.
    type: object
    required: [protocol_version, model, firmware, stream_id, boot_id, bridge_time]
    properties:
      type: { const: handshake }
      protocol_version: { type: integer }
      model: { $ref: '#/$defs/Label' }
      firmware: { $ref: '#/$defs/Label' }
      stream_id:
        description: Random, and created with the report buffer. Sequences count within it.
        $ref: '#/$defs/Uuid'
      boot_id:
        description: Random for each start of the bridge. A new value resets the serial's failed-claim limit.
        $ref: '#/$defs/Uuid'
      bridge_time: { $ref: '#/$defs/Time' }

  HandshakeAck:
    type: object
    required: [server_time, last_sequence]
    properties:
      type: { const: handshake_ack }
      server_time: { $ref: '#/$defs/Time' }
      last_sequence:
        description: The highest sequence stored for this stream, or 0. New reports must count on above it.
        type: integer

  ClaimState:
    description: >-
      Follows handshake_ack. The server closes the connection when the claim state changes. A claimed bridge sends
      its inventory, a full report, then its unacknowledged results and its backlog; an unclaimed one drops them.
    type: object
    required: [claimed]
    properties:
      type: { const: claim_state }
      claimed: { type: boolean }

  Heartbeat:
    description: Sent every 30 s by a bridge that has no report to send.
    type: object
    properties:
      type: { const: heartbeat }

  Inventory:
    description: Adds or updates the listed units. Sent before a unit's first reading, and split to fit the frame limit.
    type: object
    required: [units]
    properties:
      type: { const: inventory }
      units: { type: array, maxItems: 512, items: { $ref: '#/$defs/UnitDefinition' } }

  UnitDefinition:
    type: object
    required: [address, modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step]
    properties:
      address: { $ref: '#/$defs/Token' }
      name:
        description: The name held by the equipment. Used only when the unit is first seen.
        $ref: '#/$defs/Label'
      brand: { $ref: '#/$defs/Label' }
      modes: { type: array, uniqueItems: true, items: { enum: [cool, heat, fan, dry, auto] } }
      fan_speeds: { type: array, uniqueItems: true, items: { enum: [low, med, high, auto] } }
      setpoint_min: { type: number, minimum: 0, maximum: 50 }
      setpoint_max: { type: number, minimum: 0, maximum: 50 }
      setpoint_step: { type: number, minimum: 0.1, maximum: 2 }
      parameters: { type: array, maxItems: 500, items: { $ref: '#/$defs/ParameterDefinition' } }

  ParameterDefinition:
    type: object
    required: [code, label, value_type, writable]
    properties:
      code: { $ref: '#/$defs/Token' }
      label: { $ref: '#/$defs/Label' }
      value_type: { enum: [number, enum, bool, text] }
      writable: { type: boolean }
      unit:
        description: The symbol of the measurement unit, such as kPa. Left out when quantity is set.
        $ref: '#/$defs/Token'
      quantity:
        description: Marks a value in °C or a difference in K, so that it can be shown in °F.
        enum: [temperature, temperature_difference]
      min: { type: number }
      max: { type: number }
      step: { type: number, exclusiveMinimum: 0 }
      options: { type: array, maxItems: 64, items: { $ref: '#/$defs/Label' } }
      controls:
        description: Set when a write changes the unit's setpoint, so that policies apply to it.
        enum: [setpoint]

  ReportMessage:
    description: Changed units at once, and all units every 30 s.
    type: object
    properties:
      type: { const: report }
      backlog:
        description: Set on a report from before this connection. It fills usage and history only. Oldest first.
        type: boolean
    allOf: [{ $ref: '#/$defs/Report' }]

  Report:
    type: object
    required: [sequence, observed_at, readings]
    properties:
      sequence: { type: integer, minimum: 1, maximum: 9007199254740991 }
      observed_at:
        description: On the clock that gave bridge_time.
        $ref: '#/$defs/Time'
      readings: { type: array, maxItems: 512, items: { $ref: '#/$defs/Reading' } }

  Reading:
    description: The whole state of one unit. A property that is left out or null is unknown.
    type: object
    required: [address, reachable]
    properties:
      address: { $ref: '#/$defs/Token' }
      reachable:
        description: False when the unit does not answer. The other properties are then ignored.
        type: boolean
      power: { type: [boolean, 'null'] }
      mode:
        description: cool, heat, fan, dry, auto, or the equipment's own word for any other mode.
        $ref: '#/$defs/NullableToken'
      setpoint: { type: [number, 'null'] }
      room_temp: { type: [number, 'null'] }
      fan:
        description: low, med, high, auto, or the equipment's own word for any other speed.
        $ref: '#/$defs/NullableToken'
      error_code: { $ref: '#/$defs/NullableToken' }
      filter_dirty: { type: [boolean, 'null'] }

  ReportAck:
    description: The report with this sequence is committed, and the bridge can delete it.
    type: object
    required: [sequence]
    properties:
      type: { const: report_ack }
      sequence: { type: integer }

  ParameterReport:
    description: >-
      Current parameter values of one unit by code: changed values at once, all values every 5 min. Numbers are
      decimal text, booleans are "true" or "false", and null is no value. Neither buffered nor acknowledged.
    type: object
    required: [address, values]
    properties:
      type: { const: parameter_report }
      address: { $ref: '#/$defs/Token' }
      values:
        type: object
        maxProperties: 500
        propertyNames: { $ref: '#/$defs/Token' }
        additionalProperties: { $ref: '#/$defs/NullableText' }

  ParameterSubscription:
    description: Replaces the set of units whose parameters are polled every second.
    type: object
    required: [addresses]
    properties:
      type: { const: parameter_subscription }
      addresses: { type: array, items: { $ref: '#/$defs/Token' } }

  Command:
    type: object
    required: [id, address, kind, value, deadline]
    properties:
      type: { const: command }
      id: { $ref: '#/$defs/Uuid' }
      address: { $ref: '#/$defs/Token' }
      kind: { enum: [power, mode, setpoint, fan, parameter] }
      param_code: { $ref: '#/$defs/NullableToken' }
      value:
        description: on or off, a mode, a setpoint as decimal text, a fan speed, or a parameter value.
        type: string
      deadline:
        description: On the server's clock. The bridge does not start the command after it.
        $ref: '#/$defs/Time'

  CommandResult:
    description: Repeated without its report on each connection until command_result_ack arrives.
    type: object
    required: [id, outcome]
    properties:
      type: { const: command_result }
      id: { $ref: '#/$defs/Uuid' }
      outcome: { enum: [applied, failed] }
      reason:
        description: Why it failed, as a lower-case phrase that users read after "Failed:".
        $ref: '#/$defs/NullableText'
      value:
        description: The value read back from the equipment, written like the command's value.
        $ref: '#/$defs/NullableText'
      report:
        description: The reading taken afterwards. It is buffered and acknowledged like any report.
        $ref: '#/$defs/Report'

  CommandResultAck:
    type: object
    required: [id]
    properties:
      type: { const: command_result_ack }
      id: { $ref: '#/$defs/Uuid' }

  Uuid: { type: string, pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' }
  Time: { type: integer, minimum: 0, maximum: 8640000000000000 }
  Token: { type: string, pattern: '^[^\p{Cc}\p{Cs}]{1,32}$' }
  NullableToken: { type: [string, 'null'], pattern: '^[^\p{Cc}\p{Cs}]{1,32}$' }
  Label: { type: string, pattern: '^[^\p{Cc}\p{Cs}]{1,60}$' }
  NullableText: { type: [string, 'null'], pattern: '^[^\p{Cc}\p{Cs}]{0,200}$' }
