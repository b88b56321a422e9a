import { Command } from 'commander';
import { availableParallelism } from 'node:os';
import { basicCommand } from './commands/basic';
import { drawCommand } from './commands/draw';
import { enrichCommand } from './commands/enrich';
import { legendCommand } from './commands/legend';
import { packCommand } from './commands/pack';
import { routeCommand } from './commands/route';
import { verifyCommand } from './commands/verify';
import { isInputError } from './InputError';

// Tiles are encoded on Node's own pool of threads, which otherwise stops at four.
process.env.UV_THREADPOOL_SIZE ??= String(Math.max(4, availableParallelism()));

new Command('mapmaker')
    .description("Draws, packs and checks Hachure's map packages.")
    .addCommand(drawCommand)
    .addCommand(packCommand)
    .addCommand(enrichCommand)
    .addCommand(verifyCommand)
    .addCommand(routeCommand)
    .addCommand(basicCommand)
    .addCommand(legendCommand)
    .parseAsync()
    .catch((error: NodeJS.ErrnoException) => {
        // A full disk or a refused folder needs no stack trace either.
        console.error(error.syscall || isInputError(error) ? error.message : error);
        process.exitCode = 1;
    });
