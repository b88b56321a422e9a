import { readStorageSettings } from '../config/environment';
import { openBackOffice } from './backOffice';
import { operatorCommands } from './commands';

operatorCommands(() => openBackOffice(readStorageSettings(process.env)), console.log)
    .parseAsync()
    .catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    });
