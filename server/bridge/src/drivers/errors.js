export const NO_UNIT_REPLY_REASON = 'the unit does not answer';

/** The device cannot be reached, or its reply is missing or invalid. The message is for the log. */
export class DeviceError extends Error {}

/** The bridge or the device refused a command. Users read the message after "Failed:". */
export class CommandError extends Error {}
