import { ConsoleLogger } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import type { AddressInfo } from 'node:net';
import { constants as zlib } from 'node:zlib';
import { AppModule } from './app.module';
import type { Settings } from './config/settings';
import { JsonBodyInterceptor } from './http/jsonBody.interceptor';
import { serveOpenApi } from './http/openApi';
import { ApiExceptionFilter } from './http/apiException.filter';
import { requestLog } from './http/requestLog';
import { ValidationPipe } from './http/validation';

/** Some load balancers keep an idle connection for 600 s, and must not reuse one that we have closed. */
const KEEP_ALIVE_MS = 620_000;
/** An upload or a download is closed when it stalls. One that is only slow gets an hour to arrive. */
const STALL_MS = 60_000;
const UPLOAD_MAX_MS = 3_600_000;
const IDLE_SWEEP_MS = 100;

export interface RunningServer {
    app: NestExpressApplication;
    port: number;
    /** Takes no more requests, and gives those under way this long to finish. */
    stop(graceMs: number): Promise<void>;
}

const privateByDefault: RequestHandler = (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
};

/** A request that is waiting for its turn here has not stalled. */
const closeIfStalled: RequestHandler = (request, response, next) => {
    response.on('timeout', () => {
        if (!request.complete || response.headersSent) request.socket.destroy();
    });
    next();
};

export async function startServer(
    settings: Settings,
    ...middleware: RequestHandler[]
): Promise<RunningServer> {
    const app = await NestFactory.create<NestExpressApplication>(AppModule.forRoot(settings), {
        httpsOptions: settings.tls,
        bodyParser: false,
        // A failure to start is the caller's to report.
        abortOnError: false,
        logger: false,
    });
    app.set('trust proxy', settings.proxyHops);
    app.use(requestLog, closeIfStalled, helmet(), privateByDefault, ...middleware);
    app.use(compression({ level: zlib.Z_BEST_SPEED }));
    app.useGlobalInterceptors(new JsonBodyInterceptor());
    app.useGlobalPipes(new ValidationPipe());
    app.useGlobalFilters(new ApiExceptionFilter());
    serveOpenApi(app);

    const server = app.getHttpServer();
    server.keepAliveTimeout = KEEP_ALIVE_MS;
    server.timeout = STALL_MS;
    server.requestTimeout = UPLOAD_MAX_MS;
    await app.listen(settings.port, settings.host).catch(async (error) => {
        await app.close();
        throw error;
    });
    app.useLogger(
        new ConsoleLogger({ logLevels: settings.logLevels, colors: process.stdout.isTTY === true }),
    );

    return {
        app,
        port: (server.address() as AddressInfo).port,
        async stop(graceMs) {
            const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
            const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
            await new Promise((closed) => server.close(closed));
            clearInterval(sweep);
            clearTimeout(deadline);
            await app.close();
        },
    };
}
