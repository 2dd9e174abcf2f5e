/**
 * Makes this forked process end when the server does, and not before. Ctrl-C and service managers signal the whole process group, which
 * would otherwise fail the requests that the server is still finishing.
 */
export function exitWithParent(): void {
    process.on('disconnect', () => process.exit());
    process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
}
