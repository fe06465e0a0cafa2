/** A fault that the operator can fix. The message is one line that says how. */
export class StartupError extends Error {}

/** Runs an entry point, printing a `StartupError` without a stack trace. */
export async function runEntryPoint(main: () => Promise<unknown>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
