import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const ROOT = join(__dirname, '../..');

/** Runs Expo's command line, offline, in one of the repository's Expo projects. */
export function expo(project: string, args: string[], env: Record<string, string> = {}): string {
    return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: join(ROOT, project),
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
        encoding: 'utf8',
        stdio: 'pipe',
    });
}
