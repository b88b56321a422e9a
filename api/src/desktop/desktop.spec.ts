import { writeFileSync } from 'node:fs';
import { startSpecBackend } from '../../../dev/server/specBackend';
import { scratchFolders } from '../../../test/support/scratch';

const SCRIPT = `/index-${'a'.repeat(32)}.js`;
let backend;
afterAll(() => backend.close());
const scratch = scratchFolders();
beforeAll(async () => {
    const desktopDir = scratch();
    writeFileSync(`${desktopDir}/index.html`, 'The app');
    writeFileSync(desktopDir + SCRIPT, '');
    backend = await startSpecBackend({
        settings: { desktopDir, operator: 'Maps & Co <a@b.test>' },
    });
});
const browse = (path) => backend.guest.get(path).accept('text/html');

test('any page of the app is served under a policy that allows no other origin', async () => {
    const { headers } = await browse('/library/some-route')
        .expect(200, 'The app')
        .expect('Cache-Control', 'no-cache');
    expect(headers['content-security-policy']).toMatch(
        /^default-src 'none';script-src 'self' 'wasm-unsafe-eval';/,
    );
    expect(headers['content-security-policy']).not.toMatch(/https?:|\*/);
    await backend.guest
        .get(SCRIPT)
        .expect(200)
        .expect('Cache-Control', /immutable/);
});

test("the API's addresses and its refusals are unchanged", async () => {
    expect((await browse('/account').expect(401)).body.code).toBe('signed_out');
    expect((await backend.guest.get('/nonsense').expect(404)).body.code).toBe('not_found');
});

test('the privacy page names the operator, as text', async () => {
    expect((await browse('/privacy')).text).toContain('Maps &amp; Co &lt;a@b.test&gt;');
});
