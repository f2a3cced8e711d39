# Intesis interfaces for one indoor unit: each has its own slave id, and only holding registers.
model: Intesis

settings:
  brand: { options: [Daikin, Mitsubishi Electric, Panasonic] }
  # The register value of the highest speed.
  fan_steps: { options: [3, 4, 5] }
  # As configured on the interface.
  temperature_format: { options: [celsius_tenths, celsius, fahrenheit], default: celsius_tenths }

blocks:
  unit: { table: holding, start: 0 }

encodings:
  temperature:
    - { when: { temperature_format: celsius }, signed: true, null_values: [0x8000] }
    - { when: { temperature_format: fahrenheit }, signed: true, fahrenheit: true, null_values: [0x8000] }
    - { signed: true, scale: 0.1, null_values: [0x8000] }

unreachable_when:
  - { block: unit, offset: 11, equals: 0xFFFF }

# Every unit takes whole degrees. Set setpoint_step in the configuration for one that takes less.
setpoint_range:
  - { min: 16, max: 32, step: 1 }

status:
  power: [{ block: unit, offset: 0 }]
  mode: [{ block: unit, offset: 1, values: { 0: auto, 1: heat, 2: dry, 3: fan, 4: cool } }]
  fan:
    - { when: { fan_steps: 3 }, block: unit, offset: 2, values: { 0: auto, 1: low, 2: med, 3: high } }
    - when: { fan_steps: 4 }
      block: unit
      offset: 2
      values: { 0: auto, 1: low, 2: med, 3: Medium high, 4: high }
    - block: unit
      offset: 2
      values: { 0: auto, 1: low, 2: Medium low, 3: med, 4: Medium high, 5: high }
  setpoint: [{ block: unit, offset: 4, encoding: temperature }]
  room_temp: [{ block: unit, offset: 5, encoding: temperature }]
  error_code: [{ block: unit, offset: 11, null_values: [0] }]

parameters:
  - { code: louvre, label: Louvre position, type: number, block: unit, offset: 3 }
  - { code: window_open, label: Window contact open, type: bool, block: unit, offset: 6 }
  - { code: interface_disabled, label: Interface disabled, type: bool, block: unit, offset: 7 }
  - { code: lock_all, label: Remote control disabled, type: bool, block: unit, offset: 8, writable: true }
  - { code: running_hours, label: Running time, type: number, unit: h, block: unit, offset: 9 }
  - { code: alarm, label: Alarm, type: bool, block: unit, offset: 10 }
  - code: window_delay
    label: Switch-off delay with the window open
    type: number
    unit: min
    block: unit
    offset: 13
    writable: true
    min: 0
    max: 30
  - { code: fan_steps, label: Number of fan speeds, type: number, block: unit, offset: 21 }
  - &temperature
    code: external_temp
    label: External room temperature
    type: number
    quantity: temperature
    block: unit
    offset: 22
    encoding: temperature
  - { <<: *temperature, code: effective_setpoint, label: Setpoint in force, offset: 23 }
  - { code: device_id, label: Device type, type: text, format: hex, block: unit, offset: 49 }
  - { code: software, label: Software version, type: text, format: hex, block: unit, offset: 50 }

  - &panasonic
    when: { brand: Panasonic }
    code: compressor_state
    label: Compressor state
    type: number
    block: unit
    offset: 53
  - { <<: *panasonic, code: compressor_hours, label: Compressor running time, unit: h, offset: 54 }
  - { <<: [*temperature, *panasonic], code: outdoor_temp, label: Outdoor temperature, offset: 60 }
  - { <<: *panasonic, code: input_power, label: Input power, unit: W, offset: 61 }
  - { <<: *panasonic, code: input_current, label: Input current, unit: mA, offset: 62 }
