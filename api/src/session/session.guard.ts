import {
    applyDecorators,
    type CanActivate,
    createParamDecorator,
    type ExecutionContext,
    Injectable,
    UseGuards,
} from '@nestjs/common';
import { ApiBearerAuth } from '@nestjs/swagger';
import type { Response } from 'express';
import { Passport } from 'passport';
import { Strategy as BearerStrategy } from 'passport-http-bearer';
import { callbackify } from 'node:util';
import { Refuses } from '../http/openApi';
import { ApiException } from '../http/ApiException';
import type { SessionEntity } from './interfaces/session.entity';
import { SessionService } from './session.service';

@Injectable()
class SessionGuard implements CanActivate {
    // Not the shared Passport, or two servers in one process would check each other's tokens.
    private readonly passport = new Passport();

    constructor(sessions: SessionService) {
        this.passport.use(new BearerStrategy(callbackify((token: string) => sessions.find(token))));
    }

    async canActivate(context: ExecutionContext): Promise<boolean> {
        const response = context.switchToHttp().getResponse<Response>();
        response.locals.session = await new Promise((resolve, reject) => {
            const settle = (error: unknown, session: unknown) =>
                error ? reject(error) : resolve(session);
            // Shown the headers alone, it cannot take a token from an address, which proxies log.
            const { headers } = response.req;
            this.passport.authenticate('bearer', settle)({ headers }, response, reject);
        });
        if (!response.locals.session) throw new ApiException('signed_out', 'Sign in to continue.');
        return true;
    }
}

export function SignedIn() {
    return applyDecorators(UseGuards(SessionGuard), ApiBearerAuth(), Refuses('signed_out'));
}

export function sessionOf(context: ExecutionContext): SessionEntity {
    return context.switchToHttp().getResponse<Response>().locals.session;
}

export const CallerSession = createParamDecorator((_, context) => sessionOf(context));
export const Caller = createParamDecorator((_, context) => sessionOf(context).user);
