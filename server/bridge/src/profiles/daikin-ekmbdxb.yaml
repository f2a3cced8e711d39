# Daikin EKMBDXB: up to 64 VRV groups behind one slave id.
model: Daikin EKMBDXB
max_read_count: 32
write_function: 16
# The interface needs more than 0.5 s between writes to one register.
write_interval_ms: 550
read_back_timeout_ms: 28000
address_setting: index

settings:
  brand: { options: [Daikin], default: Daikin }
  # (group - 1) × 16 + unit, so that 1-00 is 0 and 4-15 is 63.
  index: { min: 0, max: 63 }

blocks:
  interface: { table: input, start: 0 }
  connected: { table: input, start: 1, setting: index, bitmap: true }
  communication_error: { table: input, start: 5, setting: index, bitmap: true }
  capabilities: { table: input, start: 1000, setting: index, stride: 3 }
  status: { table: input, start: 2000, setting: index, stride: 6 }
  fault: { table: input, start: 3600, setting: index, stride: 2 }
  control: { table: holding, start: 2000, setting: index, stride: 3 }
  locks: { table: holding, start: 2800, setting: index, stride: 1 }

detected_settings:
  has_fan_mode: { block: capabilities, bits: [0] }
  has_cool_mode: { block: capabilities, bits: [1] }
  has_heat_mode: { block: capabilities, bits: [2] }
  has_auto_mode: { block: capabilities, bits: [3] }
  has_dry_mode: { block: capabilities, bits: [4] }
  has_louvre: { block: capabilities, bits: [11] }
  fan_steps: { block: capabilities, bits: [12, 14] }
  has_fan_speed: { block: capabilities, bits: [15] }
  cool_min: { block: capabilities, offset: 1, bits: [8, 15], signed: true }
  cool_max: { block: capabilities, offset: 1, bits: [0, 7], signed: true }
  heat_min: { block: capabilities, offset: 2, bits: [8, 15], signed: true }
  heat_max: { block: capabilities, offset: 2, bits: [0, 7], signed: true }
  # 1 follows the unit that is the cool/heat master.
  role: { block: status, offset: 1, bits: [14, 15] }
  has_central_controller: { block: interface, bits: [1] }

unreachable_when:
  - { block: interface, bits: [0], equals: 0 }
  - { block: connected, equals: 0 }
  - { block: communication_error, equals: 1 }

setpoint_range:
  - { min: [cool_min, heat_min], max: [cool_max, heat_max], step: 0.1 }

# The holding registers do not follow the wall controller, and only a change of their value sends a command.
# Bits 4-7 of the first must be 6 on a unit that has fan control.
mirrors:
  - &power {
      block: control,
      offset: 0,
      from: { block: status },
      mask: 0x7701,
      set: 0x60,
      when: { has_fan_speed: 1 },
    }
  - { <<: *power, when: { has_louvre: 1 } }
  - { <<: *power, when: {}, set: 0 }
  - { block: control, offset: 1, from: { block: status, offset: 1 }, mask: 0x000F }
  - { block: control, offset: 2, from: { block: status, offset: 2 }, mask: 0xFFFF }

status:
  power: [{ block: status, bits: [0], write: { block: control } }]
  mode:
    - &mode
      when: { role: 1 }
      block: status
      offset: 1
      bits: [0, 3]
      values: { 0: fan, 1: heat, 2: cool, 3: auto, 4: Ventilation, 7: dry }
      available:
        fan: { has_fan_mode: 1 }
        cool: { has_cool_mode: 1 }
        heat: { has_heat_mode: 1 }
        auto: { has_auto_mode: 1 }
        dry: { has_dry_mode: 1 }
      # 6 follows the master.
      write: { block: control, values: { fan: 0, dry: 7, cool: 6, heat: 6, auto: 6 } }
    - { <<: *mode, when: {}, write: { block: control } }
  fan:
    - &fan
      when: { has_fan_speed: 1, fan_steps: 2 }
      block: status
      bits: [12, 14]
      values: { 0: auto, 1: low, 5: high }
      write: { block: control }
    - { <<: *fan, when: { has_fan_speed: 1, fan_steps: 3 }, values: { 0: auto, 1: low, 3: med, 5: high } }
    - <<: *fan
      when: { has_fan_speed: 1, fan_steps: 5 }
      values: { 0: auto, 1: Very low, 2: low, 3: med, 4: high, 5: Very high }
  setpoint:
    - &setpoint {
        when: { role: 1 },
        block: status,
        offset: 2,
        signed: true,
        scale: 0.1,
        write: { block: control },
      }
    # The interface applies a setpoint to the mode in its holding register.
    - { <<: *setpoint, when: {}, write: { block: control, sync_offsets: [1] } }
  room_temp: [{ block: status, offset: 4, signed: true, scale: 0.1 }]
  error_code: [{ block: fault, format: ascii, null_values: ['00'] }]
  filter_dirty: [{ block: status, offset: 1, bits: [4, 7] }]

parameters:
  - { code: forced_off, label: Forced off, type: bool, block: status, bits: [2] }
  - { code: fan_running, label: Fan running, type: bool, block: status, bits: [5] }
  - { code: demand, label: Calling for heating or cooling, type: bool, block: status, bits: [7] }
  - when: { has_louvre: 1 }
    code: louvre
    label: Louvre
    type: enum
    block: status
    bits: [8, 10]
    values: { 0: Horizontal, 1: Position 1, 2: Position 2, 3: Position 3, 4: Vertical, 6: Stopped, 7: Swing }
    writable: true
    write: { block: control }
  - code: filter_sign
    label: Filter sign (switch off to reset)
    type: bool
    block: status
    offset: 1
    bits: [4, 7]
    writable: true
    write: { block: control, values: { 'false': 15 }, pulse: true }
  - { code: defrost, label: Defrosting, type: bool, block: status, offset: 1, bits: [13] }
  - code: role
    label: Cool/heat role
    type: enum
    block: status
    offset: 1
    bits: [14, 15]
    values: { 0: Not decided, 1: Follows the master, 2: Master }
  - { code: fault_sub_code, label: Fault sub-code, type: number, block: fault, offset: 1, bits: [0, 5] }
  - { code: fault_error, label: Fault is an error, type: bool, block: fault, offset: 1, bits: [8] }
  - { code: fault_alarm, label: Fault is an alarm, type: bool, block: fault, offset: 1, bits: [9] }
  - { code: fault_warning, label: Fault is a warning, type: bool, block: fault, offset: 1, bits: [10] }
  - {
      code: fault_unit,
      label: Unit of the group in fault,
      type: number,
      block: fault,
      offset: 1,
      bits: [12, 15],
    }

  # The locks have no status copy, so their read-back confirms only the interface's register.
  - &lock
    when: { has_central_controller: 0 }
    code: lock_switch_on
    label: 'Wall controller: switching on locked'
    type: bool
    block: locks
    bits: [0]
    writable: true
  - { <<: *lock, code: lock_switch_off, label: 'Wall controller: switching off locked', bits: [1] }
  - { <<: *lock, code: lock_setpoint, label: 'Wall controller: setpoint locked', bits: [2] }
  - { <<: *lock, code: lock_mode, label: 'Wall controller: mode locked', bits: [3] }
  - { <<: *lock, code: lock_louvre, label: 'Wall controller: louvre locked', bits: [4] }
  - { <<: *lock, code: lock_fan, label: 'Wall controller: fan speed locked', bits: [5] }
