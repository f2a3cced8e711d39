import sql from 'sql-template-tag';

/** Loads units with what automation needs to know of them. `condition` can refer to `units`. */
export function selectAutomationUnits(database, condition) {
    return database.query(sql`
        SELECT units.id, units.org_id, units.site_id, gateway_id, units.name, zone,
            modes, fan_speeds, setpoint_min, setpoint_max, setpoint_step, maintenance_until,
            power, mode, setpoint, room_temp, fan, powered_on_at, control_changed_at,
            external_change_at, auto_off_at, coalesce(correction_times, '{}') AS correction_times
        FROM units
        JOIN unit_states ON unit_states.unit_id = units.id
        LEFT JOIN unit_automation_states AS automation ON automation.unit_id = units.id
        WHERE ${condition}`);
}
