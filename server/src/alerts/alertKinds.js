import { describeFaultCode } from './faultCodes.js';

// Every kind of alert. `describe` receives the alert's row and returns the text that users read. It names no
// temperature or time, because those depend on the reader's settings; the app formats them from `evidence`.
export const ALERT_KINDS = {
    unit_fault: {
        severity: 'critical',
        describe({ brand, code }) {
            const meaning = describeFaultCode(brand, code);
            return {
                title: meaning ? `${code} · ${meaning}` : `Fault ${code}`,
                description:
                    `The unit reports fault code ${code}. ` +
                    `Its ${brand ? `${brand} ` : ''}service manual lists the checks for this model.`,
            };
        },
    },
    gateway_offline: {
        severity: 'critical',
        describe: () => ({
            title: 'Gateway offline',
            description:
                "The gateway has been silent for more than 5 minutes, so its units can't be monitored or " +
                'controlled. Check its power and its internet connection.',
        }),
    },
    unit_unreachable: {
        severity: 'warning',
        describe: () => ({
            title: 'Unit not answering',
            description:
                "The gateway is online, but this unit hasn't answered for 10 minutes. Check the unit's power " +
                'and its wiring to the HVAC interface.',
        }),
    },
    filter_dirty: {
        severity: 'info',
        describe: () => ({
            title: 'Filter needs cleaning',
            description: "The unit's filter sign is on. Clean the filter, then reset the sign.",
        }),
    },
    setpoint_not_reached: {
        severity: 'warning',
        describe: () => ({
            title: 'Not reaching setpoint',
            description:
                'The unit ran for an hour without bringing the room closer to its setpoint. Check for open doors ' +
                'and windows, a blocked filter or coil, and lost refrigerant.',
        }),
    },
    temperature_threshold: {
        // Each threshold sets its own.
        severity: 'warning',
        describe: ({ evidence }) => ({
            title: evidence.direction === 'above' ? 'Room too warm' : 'Room too cold',
            description: `The room stayed ${evidence.direction} the threshold “${evidence.threshold_name}”.`,
        }),
    },
    policy_unenforced: {
        severity: 'warning',
        describe: ({ evidence }) => ({
            title: "Policy can't be enforced",
            description:
                `The unit keeps breaking ${evidence.policy_name ? `“${evidence.policy_name}”` : 'a policy'}. ` +
                'Corrections are paused to protect the equipment. Check who is using its wall controller.',
        }),
    },
};

/** @returns {{ title: string, description: string }} */
export function describeAlert(alert) {
    return ALERT_KINDS[alert.kind].describe(alert);
}
