/** A fault in the set-up. Its message tells the operator what to change, so it is printed without a stack. */
export class StartupError extends Error {}

export async function runEntryPoint(main) {
    try {
        await main();
    } catch (error) {
        console.error(error instanceof StartupError ? error.message : error);
        process.exit(1);
    }
}
