import { use, useState } from 'react';
import { View } from 'react-native';
import { isApiError } from '../../ports/Api';
import { useServices } from '../../providers/services';
import { UserError } from '../../services/errors';
import { type Action, Button, ButtonRow } from '../Common/Button';
import { Icon, type IconName } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { NameDialog, type NameQuestion } from './NameDialog';
import { BottomPanel, Dialog } from './Overlays';
import { PromptContext } from './PromptProvider';
import { useStyles } from './style';

interface Question {
    title: string;
    message: string;
    yes: string;
    no?: string;
    danger?: boolean;
}

export type MenuItem = Action & { icon: IconName; danger?: boolean };

export function usePrompts() {
    const show = use(PromptContext)!;
    const styles = useStyles();
    const { device, errorMessage } = useServices();
    const Menu = device.desktop?.Menu ?? BottomPanel;

    const tell = (title: string, message: string) =>
        show<void>((close) => (
            <Dialog title={title} onClose={close}>
                <Text tone="muted">{message}</Text>
                <View style={styles.buttons}>
                    <Button label="OK" onPress={close} />
                </View>
            </Dialog>
        ));

    /** Gives null if it is dismissed with neither answer. */
    const confirm = ({ title, message, yes, no = 'Cancel', danger }: Question) =>
        show<boolean | null>((answer) => (
            <Dialog title={title} onClose={() => answer(null)}>
                <Text tone="muted">{message}</Text>
                <View style={styles.buttons}>
                    <ButtonRow>
                        <Button look="quiet" label={no} onPress={() => answer(false)} />
                        <Button
                            look={danger ? 'danger' : 'main'}
                            label={yes}
                            onPress={() => answer(true)}
                        />
                    </ButtonRow>
                </View>
            </Dialog>
        ));

    /** Gives null if the user backs out. `save` runs first, so that a failure loses no typing. */
    const askName = (question: NameQuestion) =>
        show<string | null>((answer) => <NameDialog {...question} onClose={answer} />);

    async function menu(title: string, items: MenuItem[]): Promise<void> {
        const chosen = await show<MenuItem | null>((answer) => (
            <Menu title={title} onClose={() => answer(null)}>
                <View>
                    {items.map((item) => (
                        <Touchable
                            key={item.label}
                            onPress={() => answer(item)}
                            style={styles.option}
                        >
                            <Icon name={item.icon} tone={item.danger ? 'danger' : 'link'} />
                            <Text tone={item.danger ? 'danger' : 'text'} style={styles.title}>
                                {item.label}
                            </Text>
                        </Touchable>
                    ))}
                </View>
            </Menu>
        ));
        chosen?.onPress();
    }

    /** Runs what the user asked for, and tells them why if it fails. */
    async function attempt(failureTitle: string, work: () => Promise<unknown>): Promise<void> {
        try {
            await work();
        } catch (error) {
            // The sign-in screen has opened, which says it better.
            if (isApiError(error, 'signed_out')) return;
            void tell(error instanceof UserError ? error.title : failureTitle, errorMessage(error));
        }
    }

    return { tell, confirm, askName, menu, attempt };
}

/** An `attempt` for a button to spread: it spins while the work runs. */
export function useTask(failureTitle: string, work: () => Promise<unknown>) {
    const { attempt } = usePrompts();
    const [busy, setBusy] = useState(false);
    async function onPress() {
        setBusy(true);
        await attempt(failureTitle, work);
        setBusy(false);
    }
    return { busy, onPress };
}
