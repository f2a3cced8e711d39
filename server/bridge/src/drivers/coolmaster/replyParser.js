import { parseExitCode } from './exitCodes.js';

/** Removes prompts, which have no line ending and therefore lead the next line. */
export function stripPrompts(text) {
    return text.replace(/^[>\s]+/, '').trimEnd();
}

/**
 * Parses the text received since `command` was sent. Returns null while the reply is incomplete. A reply ends
 * with a line that is an exit code, or with a prompt after its data, as the manual shows for `props`.
 * `remainder` is whatever follows the reply apart from prompts.
 */
export function parseReply(receivedText, command) {
    const rawLines = receivedText.split(/[\r\n]/);
    const partialLine = rawLines.pop();
    const lines = rawLines.map(stripPrompts).filter(Boolean);
    if (lines[0] === command) {
        // A serial port behind a network converter echoes the command.
        lines.shift();
    }

    const exitIndex = lines.findIndex((line) => parseExitCode(line));
    if (exitIndex >= 0) {
        return {
            lines: lines.slice(0, exitIndex),
            exitCode: parseExitCode(lines[exitIndex]),
            remainder: stripPrompts([...lines.slice(exitIndex + 1), partialLine].join('\n')),
        };
    }
    if (lines.length > 0 && partialLine === '>') {
        return { lines, exitCode: parseExitCode('OK'), remainder: '' };
    }
    return null;
}
