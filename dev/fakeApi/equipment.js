import { createTimestamp } from './factories';
import { setParameterValue } from './parameters';

const COMMAND_TIMEOUT_MS = 30_000;
const GATEWAY_TIMEOUT_MS = 120_000;

const COMMAND_EFFECTS = {
    power: (value) => ({ power: value === 'on' }),
    mode: (value) => ({ mode: value }),
    setpoint: (value) => ({ setpoint: Number(value) }),
    fan: (value) => ({ fan: value }),
};

export function updateUnit({ live }, unit, changes) {
    Object.assign(unit, changes, { revision: unit.revision + 1, updated_at: createTimestamp() });
    live.publish({ type: 'units', items: [unit] });
}

function resolveCommand({ live }, command, outcome) {
    Object.assign(command, outcome, { resolved_at: createTimestamp() });
    live.publish({ type: 'commands', items: [command] });
}

function applyCommand(context, unit, { kind, param_code, value }) {
    if (kind === 'parameter') {
        setParameterValue(context, { unit_id: unit.id, code: param_code }, value);
    } else {
        updateUnit(context, unit, COMMAND_EFFECTS[kind](value));
    }
}

function advanceCommand(context, command) {
    const unit = context.state.units.find(({ id }) => id === command.unit_id);
    if (unit && !context.state.disconnectedGatewayIds.has(unit.gateway_id)) {
        applyCommand(context, unit, command);
        resolveCommand(context, command, { state: 'applied' });
    } else if (Date.now() - Date.parse(command.created_at) >= COMMAND_TIMEOUT_MS) {
        resolveCommand(context, command, { state: 'expired', reason: 'no reply from the gateway' });
    }
}

function advanceGateway(context, gateway) {
    const { state, live } = context;
    if (!state.disconnectedGatewayIds.has(gateway.id)) {
        gateway.last_seen = createTimestamp();
    }
    const online = Date.now() - Date.parse(gateway.last_seen) <= GATEWAY_TIMEOUT_MS;
    if (online !== gateway.online) {
        gateway.online = online;
        live.publish({ type: 'gateways', items: [gateway] });
        live.publish({ type: 'invalidate', topic: 'site_summaries', site_id: gateway.site_id });
        for (const unit of state.units.filter(({ gateway_id: gatewayId }) => gatewayId === gateway.id)) {
            updateUnit(context, unit, { online, gateway_online: online, last_seen: gateway.last_seen });
        }
    }
}

/** Applies or expires the open commands, and updates each gateway's online state. */
export function advanceEquipment(context) {
    const { commands, gateways } = context.state;
    commands.filter((command) => !command.resolved_at).forEach((command) => advanceCommand(context, command));
    gateways.forEach((gateway) => advanceGateway(context, gateway));
}
