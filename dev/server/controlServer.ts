import type { OperatorContext } from '@hachure/api';
import express, { type ErrorRequestHandler } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { LocalAppStore } from '../../test/vendors/appStore';
import { allowLocalOrigins } from './crossOrigin';
import { DESKTOP_ACTIONS } from './desktop';
import { publishNextEdition } from './editions';
import type { Mailbox } from './mailbox';
import { ISLAND_SHEET, islandPackage, islandPosition } from './madeUpIsland';
import { ensurePublished, type Sample } from './samples';
import { LOGINS } from './seed/logins';
import { vendorRoutes } from './vendorRoutes';

interface ControlServerOptions {
    host: string;
    port: number;
    apiUrl: string;
    operator: OperatorContext;
    appStore: LocalAppStore;
    mailbox: Mailbox;
    samples: Sample[];
}

const sendError: ErrorRequestHandler = ({ message }: Error, _request, response, _next) => {
    response.status(400).json({ message });
};

/**
 * Lets the device panel act as everything round the API: the vendor, the mailbox, the operator and
 * the desktop. It is a server of its own so that the API needs no route that production lacks.
 */
export async function startControlServer({
    host,
    port,
    apiUrl,
    operator,
    appStore,
    mailbox,
    samples,
}: ControlServerOptions) {
    const control = express().use(allowLocalOrigins(host), express.json());

    control.get('/setup', (_request, response) => {
        response.json({ api_url: apiUrl, logins: LOGINS, samples });
    });
    control.use('/vendor', vendorRoutes(operator, appStore));
    control.get('/mail', (_request, response) => {
        response.json(mailbox.newestFirst);
    });
    control.get('/samples/:id', async ({ params }, response) => {
        const path = operator.packages.pathOf(
            await operator.catalogue.find(params.id),
            'package.zip',
        );
        response.download(path, `${params.id}.zip`, { dotfiles: 'allow' });
    });
    control.post('/editions', async ({ body }, response) => {
        const { version } = await publishNextEdition(operator, String(body.product_id));
        response.json({ version });
    });
    control.post('/island', async (_request, response) => {
        await ensurePublished(operator, await islandPackage());
        response.json({ ...ISLAND_SHEET, centre: islandPosition([0, 0]) });
    });
    control.post('/desktop/routes', async ({ body }, response) => {
        const act = DESKTOP_ACTIONS.get(body.action);
        if (!act) throw new Error('The action is "add" or "edit".');
        response.json({ name: await act(operator, await operator.userIdOf(String(body.email))) });
    });

    const server = control.use(sendError).listen(port, host);
    await once(server, 'listening');
    return {
        url: `http://${host}:${(server.address() as AddressInfo).port}`,
        async close() {
            server.close().closeAllConnections();
            await once(server, 'close');
        },
    };
}
