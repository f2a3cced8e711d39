const EXPIRY_REASON = 'no reply from the gateway';

/**
 * What the user sees of a command: `state` is sending, applied or failed, and a failure has a `reason`.
 * `command` is undefined until the server has accepted the request; `error` is set if it refused.
 */
export function getCommandStatus({ command, error }) {
    if (error) {
        return { state: 'failed', reason: error.message };
    }
    switch (command?.state) {
        case 'applied':
            return { state: 'applied' };
        case 'failed':
            return { state: 'failed', reason: command.reason ?? 'the unit refused it' };
        case 'expired':
            return { state: 'failed', reason: command.reason ?? EXPIRY_REASON };
        default:
            return { state: 'sending' };
    }
}
