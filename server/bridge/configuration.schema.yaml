$defs:
  Driver:
    type: object
    required: [driver]
    properties:
      driver: { enum: [coolmaster, modbus] }

  coolmaster:
    type: object
    additionalProperties: false
    required: [server_url, serial, secret, data_directory, host]
    properties: &common
      server_url: { type: string }
      serial: { type: string, pattern: '^[A-Za-z0-9]{8,20}$', description: 8 to 20 letters or digits }
      secret: { type: string, pattern: '^[!-~]+$', description: printable text without spaces }
      data_directory: { type: string, minLength: 1 }
      buffer_size_mb: { type: integer, minimum: 1 }
      poll_interval_ms: { type: integer, minimum: 50, maximum: 30000 }
      log_level: { enum: [debug, info, warn, error] }
      driver: { type: string }
      host: { type: string, pattern: '^[\w.:%-]+$', description: a host name or an IP address }
      port: { type: integer, minimum: 1, maximum: 65535 }
      timeout_ms: { type: integer, minimum: 50, maximum: 30000 }
      read_back_timeout_ms: { type: integer, minimum: 0, maximum: 30000 }
      setpoint_step: &setpointStep { type: number, minimum: 0.1, maximum: 2 }

  modbus:
    type: object
    additionalProperties: false
    required: [server_url, serial, secret, data_directory, units]
    properties:
      <<: *common
      serial_port: { type: string, minLength: 1 }
      baud_rate: { enum: [1200, 2400, 4800, 9600, 19200, 38400, 57600, 115200] }
      parity: { enum: [none, even, odd] }
      stop_bits: { enum: [1, 2] }
      profile: &profile { type: string, minLength: 1 }
      slave_id: &slaveId { type: integer, minimum: 1, maximum: 255 }
      settings: &settings { type: object, additionalProperties: { type: [string, number] } }
      units:
        type: array
        minItems: 1
        maxItems: 512
        items:
          type: object
          additionalProperties: false
          properties:
            address:
              { type: string, pattern: '^[!-~]{1,32}$', description: 1 to 32 characters without spaces }
            name:
              { type: string, pattern: '^[^\p{Cc}\p{Cs}]{1,60}$', description: 1 to 60 printable characters }
            profile: *profile
            slave_id: *slaveId
            settings: *settings
            setpoint_step: *setpointStep
