import { NAME_MAX_CHARS } from '@hachure/core';
import { useState } from 'react';
import { useServices } from '../../providers/services';
import { type Action, Button, ButtonRow } from '../Common/Button';
import { Field } from '../Common/Input';
import { Text } from '../Common/Text';
import { Dialog } from './Overlays';

export interface NameQuestion {
    title: string;
    message?: string;
    suggestion: string;
    save(name: string): Promise<unknown>;
    /** A third way out, beside Cancel and Save. */
    other?: Action;
}

export function NameDialog({
    title,
    message,
    suggestion,
    save,
    other,
    onClose,
}: NameQuestion & { onClose(name: string | null): void }) {
    const { errorMessage } = useServices();
    const [text, setText] = useState(suggestion);
    const [error, setError] = useState<string>();
    const [busy, setBusy] = useState(false);
    // Pasted text can hold line breaks and control codes.
    const name = text.replace(/[\s\0-\x1f]+/g, ' ').trim();
    const overChars = [...name].length - NAME_MAX_CHARS;
    const tooLong =
        overChars > 0
            ? `Use ${NAME_MAX_CHARS} characters at most (${overChars} too many)`
            : undefined;

    function submit() {
        if (busy || tooLong) return;
        if (!name) return setError('Enter a name');
        setBusy(true);
        save(name).then(
            () => onClose(name),
            (failure) => {
                setBusy(false);
                setError(errorMessage(failure));
            },
        );
    }
    function change(typed: string) {
        setText(typed);
        setError(undefined);
    }
    function takeOther() {
        onClose(null);
        other?.onPress();
    }

    return (
        <Dialog title={title} onClose={() => onClose(null)}>
            {message && <Text tone="muted">{message}</Text>}
            <Field
                label="Name"
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                value={text}
                error={tooLong ?? error}
                onChangeText={change}
                onSubmitEditing={submit}
            />
            <ButtonRow>
                <Button look="quiet" label="Cancel" onPress={() => onClose(null)} />
                <Button label="Save" busy={busy} onPress={submit} />
            </ButtonRow>
            {other && <Button look="warning" label={other.label} onPress={takeOther} />}
        </Dialog>
    );
}
