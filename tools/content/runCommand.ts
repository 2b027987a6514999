/** Runs a command's `main`, and turns an error into its message and exit code 1. */
export async function runCommand(
  main: () => Promise<void> | void,
): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
