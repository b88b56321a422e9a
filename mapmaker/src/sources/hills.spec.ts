import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolders } from '../../../test/support/scratch';
import { toWorld } from '../geometry/frame';
import { readHills, withHillNames } from './hills';

const scratch = scratchFolders();

function read(text: string) {
    const path = join(scratch(), 'hills.csv');
    writeFileSync(path, text);
    return readHills(path);
}

it('gives a summit the other names of the hill at its place, and its neighbour none', async () => {
    const hills = await read(
        'Name, Metres, Drop, Latitude, Longitude\r\nSnowdon - Yr Wyddfa (old top) [Eryri],1085,1039,53.0685,-4.0762',
    );
    const otherNames = (name, lonLat) =>
        withHillNames({ kind: 'summit', name, at: toWorld(lonLat) }, hills).otherNames;
    expect(otherNames('Yr Wyddfa', [-4.0763, 53.0686])).toEqual(['Snowdon', 'Eryri']);
    expect(otherNames('Garnedd Ugain', [-4.0755, 53.0754])).toBeUndefined();
});

it('names a column that is missing', async () => {
    await expect(read('Name,Metres\nTryfan,918')).rejects.toThrow(/hills.csv .*no Drop column/);
});
