import { Argument, Command, Option } from 'commander';
import { PLACE_READERS } from '../place/sources/imports';
import * as accounts from './accountTasks';
import { createCollection, extendCollection } from './collectionTasks';
import type { OperatorContext } from './context';
import { parsePrice } from './price';
import * as tasks from './tasks';

function withSheetChoice(command: Command): Command {
    return command
        .argument('[sheets...]', 'ids of published sheets')
        .option('--outline <file>', 'also every sheet that overlaps this GeoJSON area')
        .option('--feature <name>', "use only the outline's features of this name")
        .addOption(
            new Option(
                '--country <code>',
                "also every sheet of it, or of the outline's part of it",
            ).choices(['GB', 'FR']),
        )
        .addOption(
            new Option('--scale <scale>', 'of the sheets that an outline or a country takes')
                .choices(['25000', '50000'])
                .default('25000'),
        );
}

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
        .description('verify packages and publish them: new sheets, new editions or lost files')
        .option('--price <price>', 'such as £1.99; a new sheet needs one', parsePrice)
        .option('--collections-only', 'do not sell these sheets by themselves')
        .action(withContext(tasks.publish));
    operator
        .command('price <product>')
        .argument('<price>', 'such as £1.99 or 2.49EUR', parsePrice)
        .description('set the list price of a sheet or a collection')
        .action(withContext(tasks.setPrice));
    operator
        .command('withdraw <products...>')
        .description('take products off sale; a sheet is still sold within its collections')
        .action(withContext(tasks.withdraw));
    operator
        .command('offer <products...>')
        .description('put products back on sale')
        .action(withContext(tasks.offer));
    operator
        .command('list [email]')
        .description("list every product, or one account's")
        .action(withContext(tasks.list));
    operator
        .command('export <file>')
        .description('write every product as CSV, for the App Store and Google Play')
        .action(withContext(tasks.exportProducts));

    const collection = operator.command('collection').description('sell many sheets as one');
    withSheetChoice(collection.command('create <id>'))
        .description('make a collection and put it on sale')
        .requiredOption('--name <name>')
        .requiredOption('--price <price>', 'such as £14.99', parsePrice)
        .action(withContext(createCollection));
    withSheetChoice(collection.command('add <id>'))
        .description('add sheets to a collection; its owners get them too')
        .action(withContext(extendCollection));

    operator
        .command('grant <email> <product>')
        .description('give an account a sheet or a collection')
        .action(withContext(accounts.grant));
    operator
        .command('revoke <email> <product>')
        .description('take it from an account, so that its receipt cannot restore it')
        .action(withContext(accounts.revoke));

    const tester = operator.command('tester').description('choose whose test purchases count');
    tester.command('add <email>').action(withContext(accounts.addTester));
    tester.command('remove <email>').action(withContext(accounts.removeTester));
    tester.command('list').action(withContext(accounts.listTesters));

    operator
        .command('import-places')
        .addArgument(new Argument('<format>').choices(Object.keys(PLACE_READERS)))
        .argument('<files...>', '.csv, .txt, .gz, .zip or .mbtiles')
        .description(
            'import GeoNames postal files, Code-Point Open, the hills list or vector tiles',
        )
        .action(withContext(tasks.importPlaces));
    return operator;
}
