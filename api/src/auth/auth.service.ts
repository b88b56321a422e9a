import type { Credentials, SessionGrant } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { AccountService } from '../account/account.service';
import { toUser } from '../account/interfaces/user.dto';
import type { UserEntity } from '../account/interfaces/user.entity';
import { refuseIfDeleted } from '../account/refuseIfDeleted';
import { ApiException } from '../http/ApiException';
import { KnownAddressService } from '../session/knownAddress.service';
import { SessionService } from '../session/session.service';
import { SecretHasher } from './secret.hasher';

const wrongCredentials = () =>
    new ApiException('wrong_credentials', 'Wrong e-mail address or password');

@Injectable()
export class AuthService {
    constructor(
        private readonly accounts: AccountService,
        private readonly sessions: SessionService,
        private readonly knownAddresses: KnownAddressService,
        private readonly hasher: SecretHasher,
    ) {}

    async signUp({ email, password }: Credentials, ip: string): Promise<SessionGrant> {
        return this.openSession(
            await this.accounts.create(email, await this.hasher.hash(password)),
            ip,
        );
    }

    async signIn({ email, password }: Credentials, ip: string): Promise<SessionGrant> {
        const user = await this.accounts.findByEmail(email);
        const matches = await this.hasher.matches(password, user?.password_hash);
        if (!user || !matches) throw wrongCredentials();
        return this.openSession(user, ip);
    }

    async openSession(user: UserEntity, ip: string): Promise<SessionGrant> {
        refuseIfDeleted(user);
        const token = await this.sessions.open(user);
        if (!token) throw wrongCredentials();
        await this.knownAddresses.add(user, ip);
        return { token, user: toUser(user) };
    }
}
