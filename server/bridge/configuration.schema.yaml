$defs:
  Driver:
    type: object
    required: [driver]
    properties:
      driver: { enum: [coolmaster] }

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
      setpoint_step: { type: number, minimum: 0.1, maximum: 2 }
