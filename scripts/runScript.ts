/** A failure that the developer can fix from its message alone. */
export class ScriptError extends Error {}

/** Runs a script's entry function. A `ScriptError` is printed without a stack trace. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(error instanceof ScriptError ? error.message : error);
    process.exitCode = 1;
  });
}
