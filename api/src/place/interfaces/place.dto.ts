import { PLACE_QUERY_MAX_CHARS, type PlaceResults } from '@hachure/core';
import { z } from 'zod';
import { component } from '../../http/openApi';
import { Follows } from '../../http/validation';

export class PlaceQuery {
    @Follows(
        z.string('Say what to look for').max(PLACE_QUERY_MAX_CHARS, 'That is too long to look for'),
    )
    q!: string;
}

export const placeResultsSchema = component<PlaceResults>(
    'PlaceResults',
    z.object({
        places: z.array(
            z.object({
                name: z.string(),
                kind: z.enum([
                    'city',
                    'town',
                    'village',
                    'summit',
                    'water',
                    'postcode',
                    'postcode_district',
                ]),
                county: z.string().nullable(),
                lat: z.number(),
                lon: z.number(),
            }),
        ),
        caveat: z.enum(['district_only', 'no_british_postcodes']).nullable(),
    }),
);
