import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PlaceModule } from '../place/place.module';
import { CatalogueService } from './catalogue.service';
import { CollectionService } from './collection.service';
import { ProductEntity } from './interfaces/product.entity';
import { PackageAuditService } from './packageAudit.service';
import { PackageStorage } from './package.storage';
import { PublisherService } from './publisher.service';
import { ShopController } from './shop.controller';
import { ShopService } from './shop.service';
import { ShopTilesService } from './shopTiles.service';

@Module({
    imports: [TypeOrmModule.forFeature([ProductEntity]), PlaceModule],
    controllers: [ShopController],
    providers: [
        CatalogueService,
        CollectionService,
        PackageAuditService,
        PackageStorage,
        PublisherService,
        ShopService,
        ShopTilesService,
    ],
    exports: [CatalogueService, PackageAuditService, PackageStorage],
})
export class MapModule {}
