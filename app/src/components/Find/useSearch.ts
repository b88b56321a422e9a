import { type ClassifiedQuery, classifyQuery, saysWhere } from '@hachure/core';
import { useAppSelector } from '../../providers/services';
import { useWaypointsQuery } from '../../queries/library.queries';
import { useUnits } from '../Common/useUnits';
import { fromPlace, fromReference, fromWaypoints, type SearchResult } from './searchResults';
import { type PlaceSearch, usePlaces } from './usePlaces';

export interface Search extends Pick<PlaceSearch, 'status' | 'caveat' | 'retry'> {
    query: ClassifiedQuery;
    results: SearchResult[];
    /** Where the search key goes: null if the user must choose, undefined until that is known. */
    destination: SearchResult | null | undefined;
}

/** A reference is never sent to the server, unless it may be a postcode. */
function wordsOf(query: ClassifiedQuery): string {
    return query.kind === 'words' || query.kind === 'referenceOrPostcode' ? query.text : '';
}

/** So that "Ely" goes to Ely, and not to a waypoint called "Lovely view". */
function wholeNamesFirst(results: SearchResult[]): SearchResult[] {
    return results.sort((a, b) => Number(b.match === 'whole') - Number(a.match === 'whole'));
}

function destinationOf(
    query: ClassifiedQuery,
    [first, second]: SearchResult[],
    found: PlaceSearch,
) {
    if (query.kind === 'ambiguous') return null;
    const isPlain = query.kind !== 'referenceOrPostcode';
    // The nearest Newport will not do for "Newport, Isle of Wight".
    const meansOne = query.kind === 'words' && saysWhere(query.text) && !first?.waypointId;
    if (isPlain && !meansOne && found.isCurrent && first?.match === 'whole') return first;
    if (found.status === 'searching') return undefined;
    if (meansOne && second?.match === 'whole') return null;
    // SE10 is taken for a grid square only once the server has said that it is no postcode.
    if (!isPlain && (found.status !== 'done' || found.caveat === 'no_british_postcodes'))
        return null;
    return first && first.match !== 'guess' ? first : null;
}

/** Everything that some text finds: references, waypoints and places. */
export function useSearch(text: string): Search {
    const units = useUnits();
    const settings = useAppSelector((state) => state.settings);
    const mapCentre = useAppSelector(({ map }) =>
        text ? map.saved.restingCamera.centre : undefined,
    );
    const query = classifyQuery(text, mapCentre);
    const found = usePlaces(wordsOf(query));
    const waypoints = useWaypointsQuery().data?.sound.filter(({ deleted }) => !deleted) ?? [];

    const references = query.kind === 'ambiguous' ? query.references : 'at' in query ? [query] : [];
    const places = found.places.map((place) => fromPlace(place, units));
    const postcode = query.kind === 'referenceOrPostcode' ? places.splice(0, 1) : [];
    const results = [
        ...postcode,
        ...references.map((reference) => fromReference(reference, settings)),
        ...wholeNamesFirst([...fromWaypoints(waypoints, text, settings), ...places]),
    ];
    return { ...found, query, results, destination: destinationOf(query, results, found) };
}
