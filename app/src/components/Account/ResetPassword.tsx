import {
    emailRule,
    newPasswordRule,
    RESET_CODE_DIGITS,
    RESET_CODE_LIFE_MIN,
    resetCodeRule,
} from '@hachure/core';
import { useState } from 'react';
import { z } from 'zod';
import { useServices } from '../../providers/services';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Text } from '../Common/Text';
import { useStyles } from './style';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT, useAccountForm } from './useAccountForm';

const REQUEST = z.object({ email: emailRule });
const CONFIRMATION = z.object({ code: resetCodeRule, password: newPasswordRule });
const CODE_INPUT = {
    label: 'Code',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    hint: `${RESET_CODE_DIGITS} digits, good for ${RESET_CODE_LIFE_MIN} minutes`,
} as const;

function AskForCode({ email, onSent }: { email: string; onSent(email: string): void }) {
    const styles = useStyles();
    const { api } = useServices().device;
    const form = useAccountForm(REQUEST, { email }, (values) =>
        api.requestReset(values.email).then(() => onSent(values.email)),
    );
    return (
        <>
            <Text tone="muted">We will e-mail you a code with which to choose a new password.</Text>
            <Card style={styles.form}>
                {form.field('email', EMAIL_INPUT)}
                {form.submitButton('Send code')}
            </Card>
        </>
    );
}

function EnterCode({ email }: { email: string }) {
    const styles = useStyles();
    const { account, device } = useServices();
    const form = useAccountForm(CONFIRMATION, { code: '', password: '' }, async (values) =>
        account.signIn(await device.api.confirmReset({ email, ...values })),
    );
    return (
        <>
            <Text tone="muted">
                If {email} has an account, a code is on its way. Your other devices will be signed
                out.
            </Text>
            <Card style={styles.form}>
                {form.field('code', CODE_INPUT)}
                {form.field('password', { label: 'New password', ...NEW_PASSWORD_INPUT })}
                {form.submitButton('Change password')}
            </Card>
        </>
    );
}

export function ResetPassword({ typedEmail }: { typedEmail: string }) {
    const [{ email, sent }, setStep] = useState({ email: typedEmail, sent: false });
    if (!sent)
        return <AskForCode email={email} onSent={(to) => setStep({ email: to, sent: true })} />;
    return (
        <>
            <EnterCode email={email} />
            <Button
                look="plain"
                label="Send another code"
                onPress={() => setStep({ email, sent: false })}
            />
        </>
    );
}
