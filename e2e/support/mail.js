import { expect } from '@playwright/test';

/** Waits for the oldest message to `address` on the local SMTP server, removes it, and returns its code. */
export async function takeMailedCode({ server }, address) {
    const { messages } = server.fakes.mail;
    const findIndex = () => messages.findIndex((message) => message.to === address);
    await expect.poll(findIndex).not.toBe(-1);
    const [{ text }] = messages.splice(findIndex(), 1);
    return /\b[0-9A-Z]{5}-[0-9A-Z]{5}\b/.exec(text)[0];
}
