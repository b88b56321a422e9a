import { Module } from '@nestjs/common';
import { GazetteerService } from './gazetteer.service';
import { PlaceController } from './place.controller';
import { PlaceRepository } from './place.repository';
import { SearchService } from './search.service';

@Module({
    controllers: [PlaceController],
    providers: [GazetteerService, PlaceRepository, SearchService],
    exports: [GazetteerService],
})
export class PlaceModule {}
