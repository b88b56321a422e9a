import { distanceM, type PlaceResults, searchKey } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { type Match, PlaceRepository } from './place.repository';
import { type Postcode, readPostcode } from './postcodes';

const RESULTS = 12;
const SAME_PLACE_M = 2000;
/** In anything shorter, two edits would match nearly everything. */
const TYPO_MIN_CHARS = 4;
const COUNTY_MAX_WORDS = 3;

interface SearchOutcome {
    matches: Match[];
    caveat: PlaceResults['caveat'];
}

function isSamePlace(a: Match, b: Match): boolean {
    if (a.kind.startsWith('postcode') && searchKey(a.name) === searchKey(b.name)) return true;
    return (a.key === b.key || a.name === b.name) && distanceM(a, b) < SAME_PLACE_M;
}

/** Several sources may hold the same place. Only the best-ranked copy is kept. */
function distinct(matches: Match[]): Match[] {
    const kept: Match[] = [];
    for (const match of matches) {
        if (kept.length < RESULTS && !kept.some((other) => isSamePlace(other, match)))
            kept.push(match);
    }
    return kept;
}

function withNeighboursSwapped(key: string): string[] {
    return [...key.slice(1)].map(
        (next, at) => key.slice(0, at) + next + key[at] + key.slice(at + 2),
    );
}

@Injectable()
export class SearchService {
    constructor(private readonly places: PlaceRepository) {}

    async search(text: string): Promise<PlaceResults> {
        const postcode = readPostcode(text);
        const { matches, caveat } = postcode
            ? await this.byPostcode(postcode)
            : { matches: await this.byName(text), caveat: null };
        return { places: await this.places.withCounties(distinct(matches)), caveat };
    }

    private async byPostcode({ key, district, isWhole }: Postcode): Promise<SearchOutcome> {
        const matches = await this.places.postcodesLike(`${key}%`);
        if (matches.length > 0 || !district) return { matches, caveat: null };

        const districts = await this.places.postcodesLike(district);
        if (districts.length > 0)
            return { matches: districts, caveat: isWhole ? 'district_only' : null };
        return {
            matches,
            caveat: (await this.places.hasBritishPostcodes()) ? null : 'no_british_postcodes',
        };
    }

    private async byName(text: string): Promise<Match[]> {
        for await (const matches of this.searchesFor(text)) if (matches.length > 0) return matches;
        return [];
    }

    /** The results of each interpretation of the text, the most literal first. */
    private async *searchesFor(text: string): AsyncGenerator<Match[]> {
        const key = searchKey(text);
        if (!key) return;
        yield this.places.namesMatching(key);

        // "Newport Isle of Wight"
        const words = key.split(' ');
        for (let count = 1; count <= COUNTY_MAX_WORDS && count < words.length; count++) {
            const named = await this.places.namesMatching(words.slice(0, -count).join(' '));
            const wanted = ` ${words.slice(-count).join(' ')}`;
            yield named.filter(({ county }) => ` ${searchKey(county ?? '')}`.includes(wanted));
        }

        // "Keswick, Lake District"
        const name = searchKey(text.split(',')[0]!);
        if (name && name !== key) yield this.places.namesMatching(name);
        if (name.length < TYPO_MIN_CHARS) return;

        // "Yrok", which has no trigram in common with York
        yield this.places.namesAmong(withNeighboursSwapped(name));
        yield this.places.namesResembling(name);
    }
}
