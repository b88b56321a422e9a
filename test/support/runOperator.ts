import { operatorCommands } from '../../api/src/operator/commands';
import type { SpecBackend } from '../../dev/server/specBackend';

/** Runs one of the operator's commands on a spec's backend, and gives what it printed. */
export async function runOperator(backend: SpecBackend, ...words: string[]): Promise<string> {
    const lines: string[] = [];
    const sharedContext = async () => ({ ...backend.operator, close: async () => {} });
    await operatorCommands(sharedContext, (line) => lines.push(line)).parseAsync(words, {
        from: 'user',
    });
    return lines.join('\n');
}
