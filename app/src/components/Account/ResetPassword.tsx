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
import { useSignIn } from './useSignIn';

const REQUEST = z.object({ email: emailRule });
const CONFIRMATION = z.object({ code: resetCodeRule, password: newPasswordRule });
const CODE_INPUT = {
    label: 'Code',
    inputMode: 'numeric',
    autoComplete: 'one-time-code',
    hint: `${RESET_CODE_DIGITS} digits, good for ${RESET_CODE_LIFE_MIN} minutes`,
} as const;

interface Step {
    email: string;
    /** A code is `held` if it was sent before the user left this form. */
    code: 'none' | 'sent' | 'held';
}

function AskForCode({ email, onNext }: { email: string; onNext(step: Step): void }) {
    const styles = useStyles();
    const { api } = useServices().device;
    const form = useAccountForm(REQUEST, { email }, (values) =>
        api.requestReset(values.email).then(() => onNext({ ...values, code: 'sent' })),
    );
    return (
        <>
            <Text tone="muted">We will e-mail you a code with which to choose a new password.</Text>
            <Card style={styles.form}>
                {form.field('email', EMAIL_INPUT)}
                {form.submitButton('Send code')}
                <Button
                    look="quiet"
                    label="I already have a code"
                    onPress={form.whenValid((values) => onNext({ ...values, code: 'held' }))}
                />
            </Card>
        </>
    );
}

function EnterCode({ email, code }: Step) {
    const styles = useStyles();
    const { api } = useServices().device;
    const signIn = useSignIn();
    const form = useAccountForm(CONFIRMATION, { code: '', password: '' }, (values) =>
        signIn(email, () => api.confirmReset({ email, ...values })),
    );
    return (
        <>
            <Text tone="muted">
                {code === 'sent'
                    ? `If ${email} has an account, a code is on its way.`
                    : `Enter the newest code that was sent to ${email}.`}{' '}
                A new password signs out your other devices.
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
    const [step, setStep] = useState<Step>({ email: typedEmail, code: 'none' });
    if (step.code === 'none') return <AskForCode email={step.email} onNext={setStep} />;
    return (
        <>
            <EnterCode {...step} />
            <Button
                look="plain"
                label="Send another code"
                onPress={() => setStep({ ...step, code: 'none' })}
            />
        </>
    );
}
