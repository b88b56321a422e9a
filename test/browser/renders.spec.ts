import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { nextFixes, pan, spyOnRenders } from './support/renders';

const BYSTANDERS =
    /Screen|Navigator|TabBar|DrawerMenu|ControlColumn|MapControls|RecordList|BoughtTab/;

test('panning, or a GPS fix, renders only what shows it', async ({ phone }) => {
    const renderedBy = await spyOnRenders(phone);
    await phone.open();
    for (const tab of ['Find', 'Routes', 'My Maps', 'Map', 'Locate me']) await phone.tap(tab);
    await phone.basicMapUnpacked();
    await nextFixes(phone);
    await pan(phone);

    const byPan = await renderedBy(() => pan(phone));
    expect(byPan).toContain('CentreReference');
    expect(byPan.filter((name) => BYSTANDERS.test(name))).toEqual([]);
    expect(await renderedBy(() => nextFixes(phone))).toEqual([
        'Area',
        'GpsDot',
        'Marker',
        'WalkerOnMap',
    ]);
});
