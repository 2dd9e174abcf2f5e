import closeWithGrace from 'close-with-grace';
import { createApp } from './app';
import { parseConfig } from './config';
import { logUnexpectedError } from './http/error-handler';
import { removeAbandonedFiles } from './resources/remove-abandoned-files';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function startServer(): Promise<void> {
    const config = parseConfig(process.env);
    const app = await createApp(config);
    closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err: error }) => {
        if (error) {
            logUnexpectedError(error, app.log);
        }
        await app.close();
    });
    await app.listen({ host: config.HOST, port: config.PORT });
    await removeAbandonedFiles(config.DATA_DIRECTORY).catch((error: Error) => app.log.warn(error.message));
}

startServer().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
});
