import {
    PLACE_KINDS,
    PLACE_MATCHES,
    PLACE_QUERY_MAX_CHARS,
    type PlaceResults,
} from '@hachure/core';
import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { component } from '../../http/openApi';

/** All that the first release of the app can show. It fails on any other kind. */
export const MAIN_KINDS = [
    'city',
    'town',
    'village',
    'summit',
    'water',
    'postcode',
    'postcode_district',
] as const;

export class PlaceQuery extends createZodDto(
    z.object({
        q: z
            .string('Say what to look for')
            .max(PLACE_QUERY_MAX_CHARS, 'That is too long to look for'),
        kinds: z
            .enum(['main', 'all'])
            .default('main')
            .describe(`main: ${MAIN_KINDS.join(', ')}`),
    }),
) {}

export const placeResultsSchema = component<PlaceResults>(
    'PlaceResults',
    z.object({
        places: z.array(
            z.object({
                name: z.string(),
                kind: z.enum(PLACE_KINDS),
                county: z.string().nullable(),
                lat: z.number(),
                lon: z.number(),
                height_m: z.number().nullable(),
                match: z.enum(PLACE_MATCHES),
            }),
        ),
        caveat: z.enum(['district_only', 'no_british_postcodes']).nullable(),
    }),
);
