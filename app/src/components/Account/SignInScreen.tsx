import { emailRule, newPasswordRule, passwordRule } from '@hachure/core';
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
import { useServerPage } from '../Common/useServerPage';
import { ResetPassword } from './ResetPassword';
import { useStyles } from './style';
import { EMAIL_INPUT, NEW_PASSWORD_INPUT, useAccountForm } from './useAccountForm';
import { useSignIn } from './useSignIn';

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
    const { api } = useServices().device;
    const signIn = useSignIn();
    const privacy = useServerPage('privacy');
    const { user, expired } = useAppSelector((state) => state.account);
    const signedIn = useAppSelector(selectSignedIn);
    const [mode, setMode] = useState<keyof typeof MODES>('signIn');
    const [resetting, setResetting] = useState(false);
    const { title, submit, other, schema, password } = MODES[mode];
    const form = useAccountForm(schema, { email: user?.email ?? '', password: '' }, (credentials) =>
        signIn(credentials.email, () => api[mode](credentials)),
    );

    useEffect(() => {
        if (signedIn) navigation.goBack();
    }, [signedIn, navigation]);

    function switchMode() {
        form.clearErrors();
        setMode(mode === 'signIn' ? 'signUp' : 'signIn');
    }
    if (resetting) {
        return (
            <Page title="Reset password">
                <Column>
                    <ResetPassword typedEmail={form.values('email')} />
                    <Button
                        look="plain"
                        label="Back to signing in"
                        onPress={() => setResetting(false)}
                    />
                </Column>
            </Page>
        );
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
                    {mode === 'signIn' && (
                        <Button
                            look="plain"
                            label="Reset password"
                            onPress={() => setResetting(true)}
                        />
                    )}
                </Card>
                <Button look="onPage" label={other} onPress={switchMode} />
                {mode === 'signUp' && <Button look="plain" {...privacy} />}
            </Column>
        </Page>
    );
}
