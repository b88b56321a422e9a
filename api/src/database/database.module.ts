import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { Socket } from 'node:net';
import type { PoolConfig } from 'pg';
import { DataSource, type DataSourceOptions } from 'typeorm';
import { StorageSettings } from '../config/settings';
import { migrations } from '../migrations';
import { advisoryLock } from './advisoryLock';

/** A failover or a firewall can drop a connection without telling either end. */
function closeWhenSilent(silenceMs: number): PoolConfig {
    return {
        stream() {
            const socket = new Socket();
            return socket.setTimeout(silenceMs, () => socket.destroy());
        },
        // PostgreSQL would otherwise keep a lost connection's locks for hours.
        onConnect: (client) =>
            client.query(`SET idle_in_transaction_session_timeout = ${silenceMs}`),
    };
}

function open(options: DataSourceOptions): Promise<DataSource> {
    return new DataSource(options).initialize().catch((error) => {
        throw new Error(`Cannot open DATABASE_URL: ${error.message || error.code}`);
    });
}

/** Migrations have connections of their own, with no limit on silence, since they can be long. */
async function openMigrated(options?: DataSourceOptions): Promise<DataSource> {
    const migrator = await open({ ...options!, extra: {} });
    await migrator
        .transaction(async (manager) => {
            await advisoryLock(manager, 'migrations');
            await migrator.runMigrations();
        })
        .finally(() => migrator.destroy());
    return open(options!);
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
                extra: settings.databaseSilenceMs && closeWhenSilent(settings.databaseSilenceMs),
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
