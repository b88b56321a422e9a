import { emailRule } from '@hachure/core';
import { Module } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { AccountModule } from '../account/account.module';
import { AccountService } from '../account/account.service';
import { StorageSettings } from '../config/settings';
import { DatabaseModule } from '../database/database.module';
import { EntitlementModule } from '../entitlement/entitlement.module';
import { EntitlementService } from '../entitlement/entitlement.service';
import { LedgerService } from '../entitlement/ledger.service';
import { CatalogueService } from '../map/catalogue.service';
import { CollectionService } from '../map/collection.service';
import { MapModule } from '../map/map.module';
import { PublisherService } from '../map/publisher.service';
import { PackageStorage } from '../map/package.storage';
import { GazetteerService } from '../place/gazetteer.service';

@Module({ imports: [DatabaseModule, AccountModule, EntitlementModule, MapModule] })
class OperatorModule {}

export type OperatorContext = Awaited<ReturnType<typeof openOperatorContext>>;

/** The server's own services on its database and maps, with nothing listening or scheduled. */
export async function openOperatorContext(settings: StorageSettings) {
    const context = await NestFactory.createApplicationContext(
        {
            module: OperatorModule,
            global: true,
            providers: [{ provide: StorageSettings, useValue: settings }],
            exports: [StorageSettings],
        },
        { abortOnError: false, logger: false },
    );
    return {
        database: context.get(DataSource),
        catalogue: context.get(CatalogueService),
        collections: context.get(CollectionService),
        publisher: context.get(PublisherService),
        packages: context.get(PackageStorage),
        entitlements: context.get(EntitlementService),
        ledger: context.get(LedgerService),
        gazetteer: context.get(GazetteerService),
        async userIdOf(email: string): Promise<string> {
            const tidied = emailRule.safeParse(email).data ?? email;
            const user = await context.get(AccountService).findByEmail(tidied);
            if (!user) throw new Error(`There is no account for ${tidied}.`);
            return user.id;
        },
        close: () => context.close(),
    };
}
