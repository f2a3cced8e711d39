$defs:
  Profile:
    type: object
    additionalProperties: false
    required: [model, blocks, setpoint_range, status]
    properties:
      model: { $ref: '#/$defs/Label' }
      max_read_count: { type: integer, minimum: 1, maximum: 125 }
      write_function: { enum: [6, 16] }
      write_interval_ms: { type: integer, minimum: 0, maximum: 2000 }
      read_back_timeout_ms: { type: integer, minimum: 0, maximum: 30000 }
      address_setting: { type: string }
      settings: { type: object, additionalProperties: { $ref: '#/$defs/Setting' } }
      detected_settings: { type: object, additionalProperties: { $ref: '#/$defs/Field' } }
      blocks: { type: object, additionalProperties: { $ref: '#/$defs/Block' } }
      encodings:
        type: object
        additionalProperties: { type: array, minItems: 1, items: { $ref: '#/$defs/Encoding' } }
      unreachable_when: { type: array, items: { $ref: '#/$defs/UnreachableCondition' } }
      setpoint_range: { type: array, minItems: 1, items: { $ref: '#/$defs/SetpointRange' } }
      mirrors: { type: array, items: { $ref: '#/$defs/Mirror' } }
      status:
        type: object
        additionalProperties: false
        required: [power]
        properties:
          power: { $ref: '#/$defs/StatusFields' }
          mode: { $ref: '#/$defs/StatusFields' }
          setpoint: { $ref: '#/$defs/StatusFields' }
          room_temp: { $ref: '#/$defs/StatusFields' }
          fan: { $ref: '#/$defs/StatusFields' }
          error_code: { $ref: '#/$defs/StatusFields' }
          filter_dirty: { $ref: '#/$defs/StatusFields' }
      parameters: { type: array, maxItems: 500, items: { $ref: '#/$defs/Parameter' } }

  Setting:
    type: object
    additionalProperties: false
    properties:
      options: { type: array, items: { type: [string, number] } }
      min: { type: integer }
      max: { type: integer }
      default: { type: [string, number] }
      optional: { type: boolean }

  Block:
    type: object
    additionalProperties: false
    required: [table, start]
    properties:
      table: { enum: [holding, input, coil, discrete] }
      start: { $ref: '#/$defs/Word' }
      setting: { type: string }
      stride: { type: integer, minimum: 1 }
      first: { type: integer }
      bitmap: { type: boolean }

  Encoding:
    type: object
    additionalProperties: false
    properties: &encoding
      when: { $ref: '#/$defs/Condition' }
      signed: { type: boolean }
      scale: { type: number, exclusiveMinimum: 0 }
      fahrenheit: { type: boolean }
      null_values: { type: array, items: { type: [integer, string] } }

  Field:
    type: object
    additionalProperties: false
    required: [block]
    properties: &field
      <<: *encoding
      block: { type: string }
      offset: { $ref: '#/$defs/Word' }
      bits: { $ref: '#/$defs/Bits' }
      words: { type: integer, minimum: 1, maximum: 16 }
      low_word_first: { type: boolean }
      encoding: { type: string }

  UnreachableCondition:
    type: object
    additionalProperties: false
    required: [block, equals]
    properties:
      <<: *field
      equals: { type: integer }

  StatusFields: { type: array, minItems: 1, items: { $ref: '#/$defs/StatusField' } }

  StatusField:
    type: object
    additionalProperties: false
    required: [block]
    properties: &writableField
      <<: *field
      values:
        type: object
        maxProperties: 64
        propertyNames: { pattern: '^\d+$' }
        additionalProperties: { $ref: '#/$defs/Token' }
      available: { type: object, additionalProperties: { $ref: '#/$defs/Condition' } }
      format: { enum: [decimal, hex, ascii] }
      write:
        type: object
        additionalProperties: false
        properties:
          block: { type: string }
          offset: { $ref: '#/$defs/Word' }
          values: { type: object, additionalProperties: { $ref: '#/$defs/Word' } }
          pulse: { type: boolean }
          sync_offsets: { type: array, items: { $ref: '#/$defs/Word' } }

  Parameter:
    type: object
    additionalProperties: false
    required: [code, label, type, block]
    properties:
      <<: *writableField
      code: { $ref: '#/$defs/Token' }
      label: { $ref: '#/$defs/Label' }
      type: { enum: [number, enum, bool, text] }
      writable: { type: boolean }
      unit: { $ref: '#/$defs/Token' }
      quantity: { enum: [temperature, temperature_difference] }
      min: { type: number }
      max: { type: number }
      step: { type: number, exclusiveMinimum: 0 }
      controls: { enum: [setpoint] }

  SetpointRange:
    type: object
    additionalProperties: false
    required: [min, max, step]
    properties:
      when: { $ref: '#/$defs/Condition' }
      min: { type: [number, array], minimum: 0, maximum: 50, items: { type: string } }
      max: { type: [number, array], minimum: 0, maximum: 50, items: { type: string } }
      step: { type: number, minimum: 0.1, maximum: 2 }

  Mirror:
    type: object
    additionalProperties: false
    required: [block, offset, from, mask]
    properties:
      when: { $ref: '#/$defs/Condition' }
      block: { type: string }
      offset: { $ref: '#/$defs/Word' }
      from: { $ref: '#/$defs/Field' }
      mask: { $ref: '#/$defs/Word' }
      set: { $ref: '#/$defs/Word' }

  Condition:
    type: object
    additionalProperties: { type: [string, number, array], items: { type: [string, number] } }
  Bits: { type: array, minItems: 1, maxItems: 2, items: { type: integer, minimum: 0, maximum: 15 } }
  Word: { type: integer, minimum: 0, maximum: 65535 }
  Token: { type: string, pattern: '^[^\p{Cc}\p{Cs}]{1,32}$', description: 1 to 32 printable characters }
  Label: { type: string, pattern: '^[^\p{Cc}\p{Cs}]{1,60}$', description: 1 to 60 printable characters }
