import { readStorageSettings } from '../config/environment';
import { openOperatorContext } from './context';
import { operatorCommands } from './commands';

operatorCommands(() => openOperatorContext(readStorageSettings(process.env)), console.log)
    .parseAsync()
    .catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    });
