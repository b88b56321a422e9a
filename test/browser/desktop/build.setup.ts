import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../../phoneBuild/expo';

test('the desktop app builds, with nothing from dev or test in it', () => {
    test.setTimeout(900_000);
    execFileSync('npm', ['run', 'build', '-w', 'desktop'], { cwd: ROOT, stdio: 'pipe' });

    const folder = join(ROOT, 'desktop/dist/_expo/static/js/web');
    const sources = readdirSync(folder)
        .filter((name) => name.endsWith('.map'))
        .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
    expect(sources).toContain('/desktop/index.tsx');
    expect(sources.filter((source) => /^\/(dev|test|bench)\//.test(source))).toEqual([]);
});
