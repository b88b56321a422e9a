import type { FoundPlace, Place } from '@hachure/core';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Entry } from './interfaces/entry';

/** Enough to fill a page once the sources' repeats are gone. */
const CANDIDATES = 60;
const COLUMNS = 'key, name, kind, county, lat, lon, height_m, weight';
const UNSPACED = "replace(key, ' ', '')";

export type Candidate = Place & Pick<Entry, 'key' | 'weight'>;

/** Looks up search keys, which hold nothing that LIKE would take for a wildcard. Best come first. */
@Injectable()
export class PlaceRepository {
    constructor(private readonly database: DataSource) {}

    /** The likeliest names for `matchOf` to judge. Its `whole` and `start` matches are favoured. */
    candidatesFor(key: string): Promise<Candidate[]> {
        return this.database.query(
            `SELECT ${COLUMNS} FROM places
             WHERE NOT is_postcode
                AND (${UNSPACED} LIKE $1 || '%' OR key LIKE $2 OR key LIKE '% ' || $2)
             ORDER BY ${UNSPACED} = $1 DESC, weight + 2 * (${UNSPACED} LIKE $1 || '%')::int DESC,
                name, county
             LIMIT ${CANDIDATES}`,
            [key.replaceAll(' ', ''), `${key.replaceAll(' ', '% ')}%`],
        );
    }

    /** Names whose first words are any one of these keys. */
    namesAmong(keys: string[]): Promise<Candidate[]> {
        return this.database.query(
            `SELECT ${COLUMNS} FROM places WHERE NOT is_postcode AND key LIKE ANY ($1)
             ORDER BY weight DESC, name, county LIMIT ${CANDIDATES}`,
            [keys.flatMap((key) => [key, `${key} %`])],
        );
    }

    /** Names that begin within a few edits of the key. Trigrams find them; edits rank them. */
    namesResembling(key: string): Promise<Candidate[]> {
        const maxEdits = key.length < 10 ? 2 : 3;
        // The shorter the key, the larger the share of its trigrams that one typo changes.
        const sharedTrigrams = Math.min(0.6, 0.15 + key.length / 50);
        return this.database.transaction(async (manager) => {
            await manager.query(`SET LOCAL pg_trgm.word_similarity_threshold = ${sharedTrigrams}`);
            return manager.query(
                `SELECT ${COLUMNS} FROM places, LATERAL (
                    SELECT min(levenshtein($1, left(key, length($1) + slack))) AS edits
                    FROM generate_series(-1, 1) slack
                 ) nearest
                 WHERE NOT is_postcode AND $1 <% key AND edits <= ${maxEdits}
                 ORDER BY weight - 2 * edits + 4 * similarity($1, key) DESC, name, county
                 LIMIT ${CANDIDATES}`,
                [key],
            );
        });
    }

    postcodesLike(pattern: string): Promise<Candidate[]> {
        return this.database.query(
            `SELECT ${COLUMNS} FROM places WHERE is_postcode AND key LIKE $1
             ORDER BY key, weight DESC, name LIMIT ${CANDIDATES}`,
            [pattern],
        );
    }

    async hasBritishPostcodes(): Promise<boolean> {
        // French ones begin with a digit, and so sort first.
        const [{ found }] = await this.database.query(
            "SELECT max(key) >= 'a' AS found FROM places WHERE is_postcode",
        );
        return found === true;
    }

    /** Where a source gave no county, takes the one that the three nearest settlements agree on. */
    async withCounties(places: FoundPlace[]): Promise<FoundPlace[]> {
        const rows: Place[] = await this.database.query(
            `SELECT name, kind, lat, lon, height_m, coalesce(county, (
                SELECT min(county) FROM (
                    SELECT county FROM places
                    WHERE county IS NOT NULL AND kind IN ('city', 'town', 'village')
                    ORDER BY point(lon, lat) <-> point(found.lon, found.lat) LIMIT 3
                ) nearest HAVING count(DISTINCT county) = 1
             )) AS county
             FROM json_populate_recordset(NULL::places, $1) WITH ORDINALITY found
             ORDER BY ordinality`,
            [JSON.stringify(places)],
        );
        return rows.map((place, index) => ({ ...place, match: places[index]!.match }));
    }
}
