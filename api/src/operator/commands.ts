import { Argument, Command } from 'commander';
import { PLACE_READERS } from '../place/sources/imports';
import type { OperatorContext } from './context';
import { parsePrice } from './price';
import * as tasks from './tasks';

/** The context is opened only for a command that runs, so asking for help needs no database. */
export function operatorCommands(
    openContext: () => Promise<OperatorContext>,
    print: (text: string) => void,
): Command {
    function withContext<Given extends unknown[]>(
        task: (operator: OperatorContext, ...given: Given) => AsyncIterable<string>,
    ) {
        return async (...given: Given) => {
            const operator = await openContext();
            try {
                for await (const line of task(operator, ...given)) print(line);
            } finally {
                await operator.close();
            }
        };
    }
    const operator = new Command('operator').description("Runs Hachure's shop and gazetteer.");

    operator
        .command('publish <packages...>')
        .description('verify packages and publish them, as new sheets or new editions')
        .option('--price <price>', 'such as £1.99; a new sheet needs one', parsePrice)
        .action(withContext(tasks.publish));
    operator
        .command('price <map>')
        .argument('<price>', 'such as £1.99 or 2.49EUR', parsePrice)
        .description('set the price that the shop shows')
        .action(withContext(tasks.setPrice));
    operator
        .command('withdraw <map>')
        .description('take a sheet off sale; its owners keep it')
        .action(withContext(tasks.withdraw));
    operator
        .command('offer <map>')
        .description('put a withdrawn sheet back on sale')
        .action(withContext(tasks.offer));
    operator
        .command('list [email]')
        .description("list every sheet, or one account's")
        .action(withContext(tasks.list));
    operator
        .command('grant <email> <map>')
        .description('give an account a sheet')
        .action(withContext(tasks.grant));
    operator
        .command('revoke <email> <map>')
        .description('take a sheet from an account, so that its receipt cannot restore it')
        .action(withContext(tasks.revoke));
    operator
        .command('import-places')
        .addArgument(new Argument('<format>').choices(Object.keys(PLACE_READERS)))
        .argument('<files...>', '.csv, .txt, .gz or .zip')
        .description('import GeoNames postal files, Code-Point Open or the hills list')
        .action(withContext(tasks.importPlaces));
    return operator;
}
