/** Prints a problem that the developer can fix, without a stack trace, and exits with status 1. */
export function exitWithError(message: string): never {
    console.error(message);
    process.exit(1);
}
