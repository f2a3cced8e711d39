// Node's codes for a network failure, and the SQLSTATEs for a connection exception, too many connections, a server that
// is stopping or starting, and a session ended by idle_in_transaction_session_timeout.
const CODE_PATTERN =
    /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|0800\d|53300|57P0\d|25P03)$/;

// pg's own errors have no code.
const MESSAGE_PATTERN =
    /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Tells an error that means PostgreSQL is unreachable from one that a statement caused. */
export function isConnectionError(error) {
    return CODE_PATTERN.test(error.code) || MESSAGE_PATTERN.test(error.message);
}
