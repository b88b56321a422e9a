import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { PlaceModule } from '../place/place.module';
import { CatalogueService } from './catalogue.service';
import { ProductEntity } from './interfaces/product.entity';
import { PublisherService } from './publisher.service';
import { PackageStorage } from './package.storage';
import { ShopController } from './shop.controller';

@Module({
    imports: [TypeOrmModule.forFeature([ProductEntity]), PlaceModule],
    controllers: [ShopController],
    providers: [CatalogueService, PublisherService, PackageStorage],
    exports: [CatalogueService, PackageStorage],
})
export class MapModule {}
