import { PASSWORD_MIN_CHARS } from '@hachure/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, type DefaultValues, type Path, useForm } from 'react-hook-form';
import type { ZodType } from 'zod';
import { ApiError } from '../../ports/Api';
import { useServices } from '../../providers/services';
import { Button, IconButton } from '../Common/Button';
import { Field, type InputProps } from '../Common/Input';
import { Status } from '../Common/Status';

/** Refusals that are about one field, and so belong beside it. */
const FIELD_OF: Partial<Record<ApiError['code'], string>> = {
    email_taken: 'email',
    wrong_credentials: 'password',
    bad_reset_code: 'code',
};

export const EMAIL_INPUT = {
    label: 'E-mail',
    inputMode: 'email',
    autoComplete: 'username',
    textContentType: 'username',
} as const;

export const NEW_PASSWORD_INPUT = {
    secureTextEntry: true,
    autoComplete: 'new-password',
    textContentType: 'newPassword',
    passwordRules: `minlength: ${PASSWORD_MIN_CHARS};`,
    hint: `At least ${PASSWORD_MIN_CHARS} characters`,
} as const;

/** A form of text fields that is checked here, sent, and shows the server's answer in place. */
export function useAccountForm<Values extends Record<string, string>>(
    schema: ZodType<Values, Values>,
    defaultValues: Values,
    send: (values: Values) => Promise<void>,
) {
    const { errorMessage } = useServices();
    const form = useForm<Values>({
        resolver: zodResolver(schema),
        defaultValues: defaultValues as DefaultValues<Values>,
    });
    const { errors, isSubmitting } = form.formState;
    const [revealed, setRevealed] = useState(false);
    const names = Object.keys(defaultValues) as Path<Values>[];

    const submit = form.handleSubmit((values) =>
        send(values).catch((error) => {
            const refusal =
                error instanceof ApiError
                    ? { ...error.fields, [FIELD_OF[error.code] ?? '']: error.message }
                    : {};
            const blamed = names.filter((name) => refusal[name]);
            for (const name of blamed) form.setError(name, { message: refusal[name] });
            if (blamed.length === 0) form.setError('root', { message: errorMessage(error) });
        }),
    );

    function field(name: Path<Values>, input: InputProps & { hint?: string }) {
        const next = names[names.indexOf(name) + 1];
        const reveal = (
            <IconButton
                label={revealed ? 'Hide password' : 'Show password'}
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                onPress={() => setRevealed(!revealed)}
            />
        );
        return (
            <Controller
                control={form.control}
                name={name}
                render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
                    <Field
                        {...input}
                        ref={ref}
                        value={value}
                        onChangeText={onChange}
                        onBlur={onBlur}
                        error={fieldState.error?.message}
                        autoCapitalize="none"
                        autoCorrect={false}
                        secureTextEntry={input.secureTextEntry && !revealed}
                        trailing={input.secureTextEntry && reveal}
                        enterKeyHint={next ? 'next' : 'done'}
                        onSubmitEditing={() =>
                            next ? form.setFocus(next) : isSubmitting || submit()
                        }
                    />
                )}
            />
        );
    }

    const submitButton = (label: string) => (
        <>
            {errors.root?.message && (
                <Status urgent icon="alert-circle" tone="danger" text={errors.root.message} />
            )}
            <Button label={label} busy={isSubmitting} onPress={submit} />
        </>
    );

    return {
        field,
        submitButton,
        whenValid: form.handleSubmit,
        values: form.getValues,
        clearErrors: form.clearErrors,
    };
}
