import { useState } from 'react';
import { mapRequested } from '../../../app/src/reducer/map.reducer';
import type { Services } from '../../../app/src/services/createServices';
import { controlServer, type Setup } from '../controlServer';
import { ActionButton } from './ActionButton';

interface Mail {
    to: string;
    subject: string;
    text: string;
}

/** Another host name is another origin, and so has files and a database of its own. */
function secondDeviceUrl(): string {
    const url = new URL(location.href);
    url.hostname = url.hostname === 'localhost' ? '127.0.0.1' : 'localhost';
    return url.href;
}

async function readLatestMail(): Promise<string> {
    const [mail] = (await controlServer.get<Mail[]>('/mail')).data;
    return mail ? `\n\nTo ${mail.to}: ${mail.subject}\n\n${mail.text}` : 'The mailbox is empty.';
}

export function ServerControls({ setup, services }: { setup: Setup; services: Services }) {
    const [sampleId, setSampleId] = useState(setup.samples[0]?.id);
    const publish = async () =>
        `Edition ${(await controlServer.post('/editions', { product_id: sampleId })).data.version} is out.`;
    async function publishIsland(): Promise<string> {
        const { name, centre } = (await controlServer.post('/island')).data;
        await services.catalogue.refresh();
        services.store.dispatch(mapRequested({ centre, zoom: 12 }));
        return `${name} is in the shop.`;
    }
    async function onDesktop(action: 'add' | 'edit'): Promise<string> {
        const email = services.store.getState().account.user?.email;
        return email
            ? (await controlServer.post('/desktop/routes', { email, action })).data.name
            : 'Sign in first.';
    }
    return (
        <>
            <h2>Sample maps</h2>
            <label>
                Sheet
                <select value={sampleId} onChange={({ target }) => setSampleId(target.value)}>
                    {setup.samples.map(({ id, name }) => (
                        <option key={id} value={id}>
                            {name}
                        </option>
                    ))}
                </select>
            </label>
            <ActionButton key={sampleId} label="Publish a next edition" run={publish} />
            <p>
                <a href={controlServer.getUri({ url: `/samples/${sampleId}` })}>
                    Save its package, to side-load
                </a>
            </p>
            <ActionButton label="Draw and publish a made-up sheet" run={publishIsland} />

            <h2>Accounts</h2>
            {setup.logins.map(({ email, password, note }) => (
                <p key={email}>
                    <code>{email}</code>
                    <br />
                    <code>{password}</code>
                    <br />
                    <small>{note}</small>
                </p>
            ))}
            <ActionButton label="Add a route on the desktop" run={() => onDesktop('add')} />
            <ActionButton label="Edit a route on the desktop" run={() => onDesktop('edit')} />
            <ActionButton label="Read the latest mail" run={readLatestMail} />
            <p>
                <a href={secondDeviceUrl()} target="_blank" rel="noreferrer">
                    Open a second device
                </a>
            </p>
        </>
    );
}
