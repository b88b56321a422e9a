import { PLACE_QUERY_MAX_CHARS, type PlaceResults } from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { component } from '../../http/openApi';

export class PlaceQuery extends createZodDto(
    z.object({
        q: z
            .string('Say what to look for')
            .max(PLACE_QUERY_MAX_CHARS, 'That is too long to look for'),
    }),
) {}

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
