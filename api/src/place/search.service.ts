import {
    distinctPlaces,
    type FoundPlace,
    matchOf,
    type NameMatch,
    namesCounty,
    type Place,
    type PlaceResults,
    queryKeys,
} from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { UNPLACED_WEIGHT } from './interfaces/entry';
import { type Candidate, PlaceRepository } from './place.repository';
import { type Postcode, postcodeInAddress, readPostcode } from './postcodes';

const RESULTS = 12;
/** In anything shorter, two edits would match nearly everything. */
const TYPO_MIN_CHARS = 4;
/** PostgreSQL's `levenshtein` refuses much more, and a key can be longer than its text. */
const TYPO_MAX_CHARS = 200;
const COUNTY_MAX_WORDS = 3;
/** Added to a place's weight. */
const MATCH_WEIGHTS: Record<NameMatch, number> = { whole: 4, firstWords: 2, start: 1.5, words: 0 };

type Match = Candidate & { match: NameMatch };

const isPlaced = ({ weight }: Candidate) => weight !== UNPLACED_WEIGHT;

function withNeighboursSwapped(key: string): string[] {
    return [...key.slice(1)].map(
        (next, at) => key.slice(0, at) + next + key[at] + key.slice(at + 2),
    );
}

@Injectable()
export class SearchService {
    constructor(private readonly places: PlaceRepository) {}

    async search(text: string, kinds: readonly Place['kind'][]): Promise<PlaceResults> {
        const { places, caveat } = await this.byText(text);
        const wanted = places.filter(({ kind }) => kinds.includes(kind));
        return { places: await this.places.withCounties(distinctPlaces(wanted, RESULTS)), caveat };
    }

    private async byText(text: string): Promise<PlaceResults> {
        const postcode = readPostcode(text);
        if (postcode) return this.byPostcode(postcode);

        // In "Keswick CA12 5JR" the postcode is the more exact, unless only its district is known.
        const inAddress = postcodeInAddress(text);
        const posted = inAddress && (await this.byPostcode(inAddress));
        if (posted?.places.length && !posted.caveat) return posted;

        for await (const places of this.searchesByName(text)) {
            if (places.some(isPlaced)) return { places: places.filter(isPlaced), caveat: null };
            if (places.length > 0) return { places, caveat: 'district_only' };
        }
        return posted ?? { places: await this.guesses(queryKeys(text).at(-1) ?? ''), caveat: null };
    }

    private async byPostcode({ key, district, isWhole }: Postcode): Promise<PlaceResults> {
        const lookUp = async (pattern: string) =>
            (await this.places.postcodesLike(pattern)).map((place): FoundPlace => ({
                ...place,
                match: key.startsWith(place.key) ? 'whole' : 'start',
            }));
        const places = await lookUp(`${key}%`);
        if (places.length > 0 || !district) return { places, caveat: null };

        const districts = await lookUp(district);
        if (districts.length > 0)
            return { places: districts, caveat: isWhole ? 'district_only' : null };
        return {
            places,
            caveat: (await this.places.hasBritishPostcodes()) ? null : 'no_british_postcodes',
        };
    }

    /** The results of each interpretation of the text, the most literal first. */
    private async *searchesByName(text: string): AsyncGenerator<Match[]> {
        for (const key of queryKeys(text)) {
            yield this.byKey(key);

            // "Newport Isle of Wight"
            const words = key.split(' ');
            for (let count = 1; count <= COUNTY_MAX_WORDS && count < words.length; count++) {
                const named = await this.byKey(words.slice(0, -count).join(' '));
                const wanted = words.slice(-count).join(' ');
                const placed = await this.places.withCounties(named);
                yield named.filter((_, at) => namesCounty(wanted, placed[at]!.county));
            }
        }
    }

    private async byKey(key: string): Promise<Match[]> {
        const score = ({ weight, match }: Match) => weight + MATCH_WEIGHTS[match];
        return (await this.places.candidatesFor(key))
            .flatMap((place) => {
                const match = matchOf(key, [place.key]);
                return match ? { ...place, match } : [];
            })
            .sort((a, b) => score(b) - score(a));
    }

    private async guesses(key: string): Promise<FoundPlace[]> {
        if (key.length < TYPO_MIN_CHARS || key.length > TYPO_MAX_CHARS) return [];
        // "Yrok" has no trigram in common with York.
        const swapped = await this.places.namesAmong(withNeighboursSwapped(key));
        const places = swapped.length > 0 ? swapped : await this.places.namesResembling(key);
        return places.filter(isPlaced).map((place) => ({ ...place, match: 'guess' }));
    }
}
