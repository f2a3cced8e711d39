import { NO_UNIT_REPLY_REASON } from '../errors.js';

const UNSUPPORTED_REASON = 'the unit does not support this';
const LINE_FAULT_REASON = 'communication fault between the interface and the unit';
const LINE_SETUP_REASON = "the interface's HVAC line is not set up for this unit";

const EXIT_CODES = [
    { number: 0, text: 'OK', isSuccess: true },
    { number: 1, text: 'No UID', reason: NO_UNIT_REPLY_REASON },
    { number: 2, text: 'Not Strict UID' },
    { number: 3, text: 'Bad Format' },
    { number: 4, text: 'Failed', reason: 'the equipment refused the command' },
    { number: 5, text: 'Line Unused', reason: LINE_SETUP_REASON },
    { number: 6, text: 'Unknown Command', reason: 'the interface does not support this' },
    { number: 7, text: 'Bad HVAC Line', reason: LINE_SETUP_REASON },
    { number: 8, text: 'Bad Function', reason: UNSUPPORTED_REASON },
    { number: 9, text: 'Bad Line Type', reason: LINE_SETUP_REASON },
    { number: 10, text: 'Bad Parameter', reason: 'the equipment refused the value' },
    { number: 11, text: 'OK, Boot Required!', isSuccess: true },
    { number: 15, text: 'Bad Property' },
    { number: 100, text: 'Collision', reason: LINE_FAULT_REASON },
    { number: 101, text: 'Unsupported Feature', reason: UNSUPPORTED_REASON },
    { number: 102, text: 'Incorrect Indoor Type', reason: UNSUPPORTED_REASON },
    { number: 103, text: 'No ACK From Indoor', reason: NO_UNIT_REPLY_REASON },
    { number: 104, text: 'Time Out on Receive', reason: NO_UNIT_REPLY_REASON },
    { number: 105, text: 'CS Error In Received Message', reason: LINE_FAULT_REASON },
    { number: 106, text: 'Line Init In Progress...', reason: 'the interface is still starting' },
    { number: 107, text: 'Line Error', reason: LINE_FAULT_REASON },
    { number: 108, text: 'Feed Disabled' },
    { number: 200, text: 'UID Not Found', reason: NO_UNIT_REPLY_REASON },
    { number: 201, text: 'Strict UID Not Found', reason: NO_UNIT_REPLY_REASON },
    { number: 202, text: 'Indoor Removed', reason: NO_UNIT_REPLY_REASON },
];

/** Returns the exit code that the whole of `line` is, in text or numeric form, or null for a data line. */
export function parseExitCode(line) {
    const numberText = /^(?:ModBus )?Error: ?(\d{1,3})$/i.exec(line)?.[1];
    const exitCode = numberText
        ? (EXIT_CODES.find(({ number }) => number === Number(numberText)) ?? { text: `error ${numberText}` })
        : EXIT_CODES.find(({ text }) => text.toLowerCase() === line.toLowerCase());
    if (!exitCode) {
        return null;
    }
    const { text, isSuccess = false, reason = `the equipment refused the command (${text})` } = exitCode;
    return { text, isSuccess, reason };
}
