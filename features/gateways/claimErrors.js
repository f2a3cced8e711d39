/** For each refusal of POST /gateways/claim: its name, and what to do next. */
const CLAIM_ERRORS = {
    code_invalid: {
        title: 'Code invalid',
        message: 'Check the serial and code on the label.',
    },
    already_claimed: {
        title: 'Already claimed',
        message: 'This gateway is in use. An admin of its organisation has to release it first.',
    },
    gateway_offline: {
        title: 'Gateway offline',
        message: 'Check its power and network, wait a minute, then try again.',
    },
};

/** Undefined unless `error` is one of the refusals that are specific to claiming. */
export function getClaimError(error) {
    return CLAIM_ERRORS[error?.code];
}
