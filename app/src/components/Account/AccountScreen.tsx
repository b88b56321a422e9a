import type { User } from '@hachure/core';
import { format } from 'date-fns/format';
import { View } from 'react-native';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import { useGuestRecordsQuery } from '../../queries/library.queries';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { EmptyState } from '../Common/EmptyState';
import { Icon } from '../Common/Icon';
import { Column, Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { Text } from '../Common/Text';
import { usePrompts } from '../Prompts/usePrompts';
import { SyncReport } from '../Sync/SyncReport';
import { useSync } from '../Sync/useSync';
import { useStyles } from './style';
import { describeGuestData, useOfferAttach } from './useOfferAttach';
import { useSignOut } from './useSignOut';

function SignedIn({ user }: { user: User }) {
    const styles = useStyles();
    const go = useGo();
    const signOut = useSignOut();
    const { attempt } = usePrompts();
    const sync = useSync({ besideReport: true });
    const keptApart = describeGuestData(useGuestRecordsQuery('local').data ?? {});
    const offerAttach = useOfferAttach();
    const expired = useAppSelector((state) => state.account.expired);

    return (
        <>
            <Card>
                <View style={styles.identity}>
                    <View style={styles.avatar}>
                        <Icon name="account" tone="mint" size={30} />
                    </View>
                    <View style={styles.fill}>
                        <Text type="strong">{user.email}</Text>
                        <Text type="detail" tone="muted">
                            Joined {format(user.created_at, 'MMMM yyyy')}
                        </Text>
                    </View>
                </View>
                {expired && (
                    <>
                        <Status
                            icon="alert-circle"
                            tone="danger"
                            text="Your session has ended, so nothing can sync or download."
                        />
                        <Button label="Sign in again" onPress={() => go.page('SignIn')} />
                    </>
                )}
                <Button
                    look="quiet"
                    label="Sign out"
                    onPress={() => attempt('You are still signed in', signOut)}
                />
            </Card>
            <Card title="Route Sync">
                <SyncReport />
                <Button {...sync} label="Sync now" />
                {keptApart !== '' && (
                    <Button
                        look="quiet"
                        label={`Attach ${keptApart}`}
                        onPress={() =>
                            attempt('They were not attached', () => offerAttach('local'))
                        }
                    />
                )}
            </Card>
            <Button
                look="warning"
                label="Request data deletion"
                onPress={() => go.page('Deletion')}
            />
        </>
    );
}

export function AccountScreen() {
    const go = useGo();
    const user = useAppSelector((state) => state.account.user);
    return (
        <Page title="Account">
            <Column>
                {user ? (
                    <SignedIn user={user} />
                ) : (
                    <EmptyState
                        icon="account-outline"
                        title="You are not signed in"
                        message="A free account lets you buy maps, and keeps them and your walks on all your devices. Everything else works without one."
                    >
                        <Button label="Sign in or sign up" onPress={() => go.page('SignIn')} />
                    </EmptyState>
                )}
            </Column>
        </Page>
    );
}
