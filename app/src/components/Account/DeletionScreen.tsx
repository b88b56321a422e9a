import { useState } from 'react';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { Toggle } from '../Common/Toggle';
import { useServerPage } from '../Common/useServerPage';
import { usePrompts, useTask } from '../Prompts/usePrompts';

const FINAL = 'This cannot be undone. You will be signed out on every device.';
const PURCHASES_GO =
    'The list of maps that you bought. ‘Restore purchases’ can put them on another account.';
const RECORDS_STAY =
    'The routes, tracks and waypoints on this device. They show only while nobody is signed in. Sync first if you want them all here.';

export function DeletionScreen() {
    const go = useGo();
    const { account } = useServices();
    const { confirm } = usePrompts();
    const ownsMaps = useAppSelector((state) => Object.keys(state.shop.owned).length > 0);
    const [eraseHere, setEraseHere] = useState(false);
    const request = useTask('The request was not sent', async () => {
        const message = eraseHere ? `${FINAL} This device's copies will be erased too.` : FINAL;
        if (await confirm({ title: 'Delete your account?', message, yes: 'Delete', danger: true }))
            await account.requestDeletion({ eraseHere }).then(go.back);
    });
    const going = [
        'Your account and e-mail address',
        'The routes, tracks and waypoints on our server',
        ...(ownsMaps ? [PURCHASES_GO] : []),
    ];
    const staying = [...(eraseHere ? [] : [RECORDS_STAY]), 'The maps that are already installed'];
    return (
        <Page title="Data deletion">
            <Column>
                <Card title="What goes, within 30 days">
                    {going.map((text) => (
                        <Status key={text} icon="close-circle-outline" tone="text" text={text} />
                    ))}
                </Card>
                <Card title="What stays">
                    {staying.map((text) => (
                        <Status key={text} icon="check-circle-outline" tone="text" text={text} />
                    ))}
                </Card>
                <Card>
                    <Toggle
                        label="Erase this device's copies too"
                        hint="The account's routes, tracks and waypoints"
                        value={eraseHere}
                        onChange={setEraseHere}
                    />
                </Card>
                <Button look="danger" label="Request data deletion" {...request} />
                <Button look="plain" {...useServerPage('privacy')} />
            </Column>
        </Page>
    );
}
