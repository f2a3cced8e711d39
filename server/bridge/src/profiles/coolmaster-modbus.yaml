# CoolAutomation's CoolMaster interfaces over Modbus, with the service values of their PRO blocks.
model: CoolMaster Modbus
address_setting: virtual_address

settings:
  brand:
    options:
      [
        Blue Star,
        Chigo,
        Daikin,
        Fujitsu,
        Gree,
        Hitachi,
        Kentatsu,
        LG,
        Midea,
        Mitsubishi Electric,
        Mitsubishi Heavy Industries,
        Panasonic,
        Samsung,
        Sanyo,
        Toshiba,
        Trane,
        Other,
      ]
  # As listed by the interface's `va` command.
  virtual_address: { min: 1, max: 1024 }
  # The virtual addresses of the PRO blocks. Without them the unit has no service values.
  service_address: { min: 1, max: 1024, optional: true }
  outdoor_address: { min: 1025, max: 1791, optional: true }

blocks:
  holding: { table: holding, start: 0, setting: virtual_address, stride: 16 }
  input: { table: input, start: 0, setting: virtual_address, stride: 16 }
  coils: { table: coil, start: 0, setting: virtual_address, stride: 16 }
  discrete: { table: discrete, start: 0, setting: virtual_address, stride: 16 }
  service: { table: input, start: 0, setting: service_address, stride: 16 }
  outdoor: { table: input, start: 16400, setting: outdoor_address, first: 1025, stride: 64 }

encodings:
  temperature: [{ signed: true, scale: 0.1, null_values: [0xFFFF] }]

unreachable_when:
  - { block: holding, offset: 7, equals: 0xFFFF }
  - { block: discrete, offset: 1, equals: 1 }

setpoint_range:
  - { when: { brand: [Daikin, Mitsubishi Electric, Samsung] }, min: 16, max: 32, step: 0.1 }
  - { when: { brand: Fujitsu }, min: 16, max: 32, step: 0.3 }
  - {
      when: { brand: [LG, Mitsubishi Heavy Industries, Panasonic, Sanyo, Toshiba] },
      min: 16,
      max: 32,
      step: 0.5,
    }
  - { min: 16, max: 32, step: 1 }

status:
  mode: [{ block: holding, values: { 0: cool, 1: heat, 2: auto, 3: dry, 4: Auxiliary heat, 5: fan } }]
  fan: [{ block: holding, offset: 1, values: { 0: low, 1: med, 2: high, 3: auto, 4: Top, 5: Very low } }]
  setpoint: [{ block: holding, offset: 2, encoding: temperature, null_values: [0, 0xFFFF] }]
  power: [{ block: holding, offset: 3 }]
  filter_dirty: [{ block: holding, offset: 4 }]
  room_temp: [{ block: input, offset: 1, encoding: temperature, null_values: [0, 0xFFFF] }]
  error_code: [{ block: input, offset: 2, words: 2, format: ascii, null_values: [OK] }]

parameters:
  - { code: demand, label: Calling for heating or cooling, type: bool, block: discrete }
  - code: filter_sign
    label: Filter sign (switch off to reset)
    type: bool
    block: holding
    offset: 4
    writable: true
    write: { values: { 'false': 0 } }
  - code: louvre
    label: Louvre
    type: enum
    block: holding
    offset: 5
    values: { 0: Vertical, 1: 30°, 2: 45°, 3: 60°, 4: Horizontal, 5: Swing, 6: Stopped }
    writable: true
  - &lock
    code: lock_power
    label: 'Wall controller: power locked'
    type: bool
    block: holding
    offset: 8
    bits: [0]
    writable: true
  - { <<: *lock, code: lock_mode, label: 'Wall controller: mode locked', bits: [1] }
  - { <<: *lock, code: lock_setpoint, label: 'Wall controller: setpoint locked', bits: [2] }
  - { <<: *lock, code: lock_all, label: 'Wall controller: all locked', bits: [7] }

  # A limit moves a setpoint that lies beyond it, so policies apply to it.
  - &limit
    code: setpoint_min
    label: Lowest setpoint
    type: number
    quantity: temperature
    block: holding
    offset: 9
    bits: [0, 7]
    scale: 0.5
    null_values: [0]
    writable: true
    min: 16
    max: 32
    controls: setpoint
  - { <<: *limit, code: setpoint_max, label: Highest setpoint, bits: [8, 15] }
  - { <<: *limit, code: cool_min, label: Lowest cooling setpoint, offset: 10 }
  - { <<: *limit, code: cool_max, label: Highest cooling setpoint, offset: 10, bits: [8, 15] }
  - { <<: *limit, code: heat_min, label: Lowest heating setpoint, offset: 11 }
  - { <<: *limit, code: heat_max, label: Highest heating setpoint, offset: 11, bits: [8, 15] }
  - { code: external_contact, label: External contact closed, type: bool, block: coils, offset: 2 }
  - { code: inhibit, label: Held off, type: bool, block: coils, offset: 3, writable: true }

  - &serviceTemperature
    when: { brand: Daikin }
    code: suction_temp
    label: Suction air temperature
    type: number
    quantity: temperature
    block: service
    encoding: temperature
  - { <<: *serviceTemperature, code: liquid_pipe_temp, label: Liquid pipe temperature, offset: 1 }
  - { <<: *serviceTemperature, code: gas_pipe_temp, label: Gas pipe temperature, offset: 2 }
  - &serviceValue {
      when: { brand: Daikin },
      code: valve_opening,
      label: Expansion valve opening,
      type: number,
      block: service,
      offset: 3,
    }
  - { <<: *serviceValue, code: system_capacity, label: System capacity, unit: hp, block: outdoor, offset: 2 }
  - {
      <<: *serviceValue,
      code: system_current,
      label: System current,
      unit: A,
      block: outdoor,
      offset: 3,
      scale: 0.1,
    }
  - {
      <<: *serviceTemperature,
      code: target_evaporating_temp,
      label: Target evaporating temperature,
      block: outdoor,
      offset: 4,
    }
  - {
      <<: *serviceTemperature,
      code: target_condensing_temp,
      label: Target condensing temperature,
      block: outdoor,
      offset: 5,
      scale: 1,
    }
  - {
      <<: *serviceValue,
      code: system_cooling,
      label: System cooling,
      type: bool,
      block: outdoor,
      offset: 7,
      bits: [0],
    }
  - {
      <<: *serviceValue,
      code: system_heating,
      label: System heating,
      type: bool,
      block: outdoor,
      offset: 7,
      bits: [1],
    }
  - {
      <<: *serviceValue,
      code: system_demand,
      label: System has demand,
      type: bool,
      block: outdoor,
      offset: 7,
      bits: [3],
    }

  - { <<: *serviceValue, when: { brand: LG }, unit: pulses, offset: 1 }
  - {
      <<: *serviceTemperature,
      when: { brand: LG },
      code: pipe_in_temp,
      label: Pipe inlet temperature,
      offset: 2,
    }
  - {
      <<: *serviceTemperature,
      when: { brand: LG },
      code: pipe_out_temp,
      label: Pipe outlet temperature,
      offset: 3,
    }

  # The table of the V5 series.
  - &mideaTemperature {
      <<: *serviceTemperature,
      when: { brand: Midea },
      code: evaporator_temp_1,
      label: Evaporator pipe temperature 1,
      offset: 2,
    }
  - { <<: *mideaTemperature, code: evaporator_temp_2, label: Evaporator pipe temperature 2, offset: 3 }
  - { <<: *mideaTemperature, code: ambient_temp, label: Ambient temperature, offset: 4 }
  - &midea {
      <<: *serviceValue,
      when: { brand: Midea },
      code: compressor_current,
      label: Compressor current,
      unit: A,
      offset: 6,
    }
  - { <<: *midea, code: compressor_frequency, label: Compressor frequency, unit: Hz, offset: 9 }
  - {
      <<: *serviceValue,
      when: { brand: Midea },
      code: valve_opening_1,
      label: Expansion valve 1 opening,
      offset: 10,
    }
  - {
      <<: *serviceValue,
      when: { brand: Midea },
      code: valve_opening_2,
      label: Expansion valve 2 opening,
      offset: 11,
    }

  # The manual states no scale for Samsung's values, so they are shown as the interface gives them.
  - &samsung { <<: *serviceValue, when: { brand: Samsung } }
  - { <<: *samsung, code: capacity, label: Capacity (unscaled), offset: 0 }
  - { <<: *samsung, code: coil_in_temp, label: Coil inlet temperature (unscaled), signed: true, offset: 1 }
  - { <<: *samsung, code: coil_out_temp, label: Coil outlet temperature (unscaled), signed: true, offset: 2 }
  - { <<: *samsung, code: humidity, label: Humidity (unscaled), offset: 12 }
