import { nodeSqlite } from '../../../test/support/nodeSqlite';
import { scratchFolders } from '../../../test/support/scratch';
import { MIGRATIONS } from './migrations';

const scratch = scratchFolders();

test('mobile data that was agreed in the first release is still allowed', async () => {
    const sqlite = nodeSqlite(`${scratch()}/hachure.db`);
    const [released, ...later] = MIGRATIONS;
    await sqlite.exec(released);
    const details = (mobile_data_agreed) =>
        JSON.stringify({ size_bytes: 21e6, mobile_data_agreed });
    for (const row of [
        ['agreed', details(true)],
        ['refused', details(false)],
        ['damaged', '{'],
    ])
        await sqlite.run(
            `INSERT INTO installed_maps VALUES (?, 0, '', 'queued', 11e6, 'cloud', ?)`,
            ...row,
        );
    for (const script of later) await sqlite.exec(script);
    expect(await sqlite.all('SELECT * FROM mobile_allowances')).toEqual([
        { product_id: 'agreed', left_bytes: 11.1e6 },
    ]);
    sqlite.database.close();
});
