import { Accounts1799300000000 } from './1799300000000-Accounts';
import { Maps1799300001000 } from './1799300001000-Maps';
import { Records1799300002000 } from './1799300002000-Records';
import { Places1799300003000 } from './1799300003000-Places';
import { SessionExpiry1799400000000 } from './1799400000000-SessionExpiry';
import { RouteStops1799400000100 } from './1799400000100-RouteStops';
import { Quota1799400000200 } from './1799400000200-Quota';
import { SyncHistory1799400000300 } from './1799400000300-SyncHistory';
import { PurgedAccounts1799400000400 } from './1799400000400-PurgedAccounts';
import { PlaceHeights1799400003000 } from './1799400003000-PlaceHeights';
import { Collections1799400002000 } from './1799400002000-Collections';

export const migrations = [
    Accounts1799300000000,
    Maps1799300001000,
    Records1799300002000,
    Places1799300003000,
    SessionExpiry1799400000000,
    RouteStops1799400000100,
    Quota1799400000200,
    SyncHistory1799400000300,
    PurgedAccounts1799400000400,
    PlaceHeights1799400003000,
    Collections1799400002000,
];
