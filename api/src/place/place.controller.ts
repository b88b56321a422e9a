import { PLACE_KINDS, type PlaceResults } from '@hachure/core';
import { Controller, Get, Query } from '@nestjs/common';
import { Answers, Refuses } from '../http/openApi';
import { MAIN_KINDS, PlaceQuery, placeResultsSchema } from './interfaces/place.dto';
import { SearchService } from './search.service';

@Controller('places')
export class PlaceController {
    constructor(private readonly places: SearchService) {}

    @Get()
    @Answers('Find a place or postcode in Britain or France', placeResultsSchema)
    @Refuses('invalid')
    search(@Query() { q, kinds }: PlaceQuery): Promise<PlaceResults> {
        return this.places.search(q, kinds === 'all' ? PLACE_KINDS : MAIN_KINDS);
    }
}
