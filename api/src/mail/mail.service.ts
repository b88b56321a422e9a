import { RESET_CODE_LIFE_MIN } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Settings } from '../config/settings';

const SMTP_TIMEOUT_MS = 15_000;

@Injectable()
export class MailService {
    private readonly transport;

    constructor({ smtp, mailFrom }: Settings) {
        this.transport = createTransport(
            {
                ...smtp,
                connectionTimeout: SMTP_TIMEOUT_MS,
                greetingTimeout: SMTP_TIMEOUT_MS,
                socketTimeout: SMTP_TIMEOUT_MS,
            },
            { from: mailFrom },
        );
    }

    async sendResetCode(address: string, code: string): Promise<void> {
        await this.transport.sendMail({
            // Given as an object, the address is never read as a list or a group.
            to: { name: '', address },
            subject: 'Your Hachure reset code',
            text: [
                `Your code is ${code}`,
                `Enter it in Hachure within ${RESET_CODE_LIFE_MIN} minutes to choose a new password.`,
                'If you did not ask for it, ignore this message. Your password has not changed.',
            ].join('\n\n'),
        });
    }
}
