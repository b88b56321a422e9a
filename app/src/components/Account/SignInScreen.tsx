import { emailRule, newPasswordRule, PASSWORD_MIN_CHARS, passwordRule } from '@hachure/core';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import type { Pages } from '../../navigation/routes';
import { useAppSelector, useServices } from '../../providers/services';
import { selectSignedIn } from '../../reducer/account.reducer';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Text } from '../Common/Text';
import { useStyles } from './style';
import { EMAIL_INPUT, useAccountForm } from './useAccountForm';

export const NEW_PASSWORD_INPUT = {
    secureTextEntry: true,
    autoComplete: 'new-password',
    textContentType: 'newPassword',
    passwordRules: `minlength: ${PASSWORD_MIN_CHARS};`,
    hint: `At least ${PASSWORD_MIN_CHARS} characters`,
} as const;

const MODES = {
    signIn: {
        title: 'Sign in',
        submit: 'Sign in',
        other: 'New here? Create an account',
        schema: z.object({ email: emailRule, password: passwordRule }),
        password: {
            secureTextEntry: true,
            autoComplete: 'current-password',
            textContentType: 'password',
        },
    },
    signUp: {
        title: 'Sign up',
        submit: 'Create account',
        other: 'I already have an account',
        schema: z.object({ email: emailRule, password: newPasswordRule }),
        password: NEW_PASSWORD_INPUT,
    },
} as const;

/** Signing in and signing up share a screen, so that what is typed survives a change of mind. */
export function SignInScreen({ route, navigation }: NativeStackScreenProps<Pages, 'SignIn'>) {
    const styles = useStyles();
    const { session, device } = useServices();
    const { user, expired } = useAppSelector((state) => state.account);
    const signedIn = useAppSelector(selectSignedIn);
    const [mode, setMode] = useState<keyof typeof MODES>('signIn');
    const { title, submit, other, schema, password } = MODES[mode];
    const form = useAccountForm(
        schema,
        { email: user?.email ?? '', password: '' },
        async (credentials) => session.begin(await device.api[mode](credentials)),
    );

    useEffect(() => {
        if (signedIn) navigation.goBack();
    }, [signedIn, navigation]);

    function switchMode() {
        form.clearErrors();
        setMode(mode === 'signIn' ? 'signUp' : 'signIn');
    }
    const reason = expired
        ? 'Your session has ended. Your maps and walks are still on this device.'
        : route.params?.reason;
    return (
        <Page title={title}>
            <Column>
                <Text tone="muted">
                    {(mode === 'signIn' && reason) ||
                        'A free account keeps your maps, routes and tracks on all your devices.'}
                </Text>
                <Card style={styles.form}>
                    {form.field('email', EMAIL_INPUT)}
                    {form.field('password', { label: 'Password', ...password })}
                    {form.submitButton(submit)}
                </Card>
                <Button look="plain" label={other} onPress={switchMode} />
            </Column>
        </Page>
    );
}
