import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { StorageSettings } from '../config/settings';
import { migrations } from '../migrations';
import { advisoryLock } from './advisoryLock';

async function openMigrated(options?: DataSourceOptions): Promise<DataSource> {
    const database = await new DataSource(options!).initialize().catch((error) => {
        throw new Error(`Cannot open DATABASE_URL: ${error.message || error.code}`);
    });
    await database.transaction(async (manager) => {
        await advisoryLock(manager, 'migrations');
        await database.runMigrations();
    });
    return database;
}

@Module({
    imports: [
        TypeOrmModule.forRootAsync({
            inject: [StorageSettings],
            useFactory: (settings: StorageSettings) => ({
                type: 'postgres',
                url: settings.databaseUrl,
                poolSize: settings.databaseConnections,
                connectTimeoutMS: 30_000,
                installExtensions: false,
                autoLoadEntities: true,
                toRetry: () => false,
                migrations,
            }),
            dataSourceFactory: openMigrated,
        }),
    ],
})
export class DatabaseModule {}
