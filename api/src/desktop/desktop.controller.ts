import { Controller, Get, Next, Req, Res } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import express, {
    type NextFunction,
    type Request,
    type RequestHandler,
    type Response,
} from 'express';
import { contentSecurityPolicy } from 'helmet';
import { Settings } from '../config/settings';

/** Expo puts a hash of a file's contents in its name. */
const HASHED_NAME = /[0-9a-f]{32}/;

const policy = contentSecurityPolicy({
    useDefaults: false,
    directives: {
        defaultSrc: ["'none'"],
        // SQLite is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // React Native for Web writes its style sheets as it runs.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'"],
        workerSrc: ["'self'"],
        manifestSrc: ["'self'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
    },
});

/** Every page of the app has an address of its own, and they are all one file. */
const toIndexPage: RequestHandler = (request, _response, next) => {
    if (request.headers.accept?.includes('text/html')) request.url = '/index.html';
    next();
};

/** Serves the desktop app's build. It answers any address, so its module is imported last. */
@ApiExcludeController()
@Controller()
export class DesktopController {
    private readonly router = express.Router();

    constructor({ desktopDir }: Settings) {
        if (!desktopDir) return;
        const files = express.static(desktopDir, {
            setHeaders(response, path) {
                const isHashed = HASHED_NAME.test(path.slice(desktopDir.length));
                response.set(
                    'Cache-Control',
                    isHashed ? 'max-age=31536000, immutable' : 'no-cache',
                );
            },
        });
        this.router.use(policy, files, toIndexPage, files);
    }

    @Get('{*path}')
    serve(@Req() request: Request, @Res() response: Response, @Next() next: NextFunction): void {
        this.router(request, response, next);
    }
}
