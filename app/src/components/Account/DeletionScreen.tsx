import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { formatCount } from '../../services/format/quantities';
import { Button } from '../Common/Button';
import { Card } from '../Common/Card';
import { Column, Page } from '../Common/Page';
import { Status } from '../Common/Status';
import { usePrompts, useTask } from '../Prompts/usePrompts';

const LAST_CHECK = {
    title: 'Delete your account?',
    message: 'This cannot be undone. You will be signed out on every device.',
    yes: 'Delete',
    danger: true,
};

export function DeletionScreen() {
    const go = useGo();
    const { account } = useServices();
    const { confirm } = usePrompts();
    const ownedCount = useAppSelector((state) => Object.keys(state.shop.owned).length);
    const request = useTask('The request was not sent', async () => {
        if (await confirm(LAST_CHECK)) await account.requestDeletion().then(go.back);
    });
    const going = [
        'Your account and e-mail address',
        'The routes, tracks and waypoints on our server',
        `Your bought maps (${formatCount(ownedCount, 'sheet')}), which this account will no longer be able to download`,
    ];
    const staying = [
        'The routes, tracks and waypoints on this device, which are not uploaded again. Sync first if you want them all here.',
        'The maps that are already installed',
    ];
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
                <Button look="danger" label="Request data deletion" {...request} />
            </Column>
        </Page>
    );
}
