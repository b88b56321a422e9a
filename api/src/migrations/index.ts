import { Accounts1799300000000 } from './1799300000000-Accounts';
import { Maps1799300001000 } from './1799300001000-Maps';
import { Records1799300002000 } from './1799300002000-Records';
import { Places1799300003000 } from './1799300003000-Places';

export const migrations = [
    Accounts1799300000000,
    Maps1799300001000,
    Records1799300002000,
    Places1799300003000,
];
