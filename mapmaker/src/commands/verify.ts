import { Command } from 'commander';
import { isInputError } from '../InputError';
import { checkPackage } from '../package/checkPackage';
import { summaryOf } from './report';

export const verifyCommand = new Command('verify')
    .description(
        'check that packages are whole, and that their tiles, names, heights and paths can be read',
    )
    .argument('<packages...>', 'zip files')
    .action(async (paths: string[]) => {
        for (const path of paths) {
            try {
                console.log(`Sound: ${summaryOf(await checkPackage(path))}`);
            } catch (error) {
                if (!isInputError(error)) throw error;
                console.error(error.message);
                process.exitCode = 1;
            }
        }
    });
