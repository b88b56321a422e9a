// Compiles the phone entries to Hermes bytecode, which catches imports that only a browser accepts,
// and reads their source maps to see what went in.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expo, ROOT } from './expo';

const PLATFORMS = ['ios', 'android'];
const SETTINGS = {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_DESK_URL: 'https://desk.example.com',
};

function toolingInBundles(project: string): string[][] {
    expo(
        project,
        ['export', '--source-maps', ...PLATFORMS.flatMap((platform) => ['-p', platform])],
        SETTINGS,
    );
    return PLATFORMS.map((platform) => {
        const folder = join(ROOT, project, 'dist/_expo/static/js', platform);
        const map = readdirSync(folder).find((name) => name.endsWith('.hbc.map'))!;
        const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8')) as {
            sources: string[];
        };
        assert(
            sources.includes('/app/src/App.tsx'),
            'Source paths no longer start at the repository',
        );
        console.log(`${project}, ${platform}: ${sources.length} modules`);
        return sources.filter((source) => /^\/(dev|test|bench)\//.test(source));
    });
}

assert.deepEqual(toolingInBundles('app'), [[], []], 'The release holds development code');
for (const tooling of toolingInBundles('dev/phone'))
    assert(tooling.includes('/test/fakes/FakeBilling.ts'));
