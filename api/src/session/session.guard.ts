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
import { refuseIfDeleted } from '../account/refuseIfDeleted';
import { Refuses } from '../http/openApi';
import { ApiException } from '../http/ApiException';
import type { SessionEntity } from './interfaces/session.entity';
import { SessionService } from './session.service';

@Injectable()
class SessionGuard implements CanActivate {
    constructor(private readonly sessions: SessionService) {}

    async canActivate(context: ExecutionContext): Promise<boolean> {
        const response = context.switchToHttp().getResponse<Response>();
        // Only from the header: proxies log addresses.
        const token = /^Bearer (\S+)$/i.exec(response.req.get('Authorization') ?? '')?.[1];
        const session = token && (await this.sessions.use(token));
        if (!session) throw new ApiException('signed_out', 'Sign in to continue.');
        refuseIfDeleted(session.user);
        response.locals.session = session;
        return true;
    }
}

export function SignedIn() {
    return applyDecorators(
        UseGuards(SessionGuard),
        ApiBearerAuth(),
        Refuses('signed_out', 'deletion_requested'),
    );
}

export function sessionOf(context: ExecutionContext): SessionEntity {
    return context.switchToHttp().getResponse<Response>().locals.session;
}

export const CallerSession = createParamDecorator((_, context) => sessionOf(context));
export const Caller = createParamDecorator((_, context) => sessionOf(context).user);
