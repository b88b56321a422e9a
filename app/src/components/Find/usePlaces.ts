import {
    distanceM,
    distinctPlaces,
    type FoundPlace,
    namesCounty,
    PLACE_MATCHES,
    PLACE_QUERY_MAX_CHARS,
    type PlaceResults,
    type Position,
    queryKeys,
    searchKey,
} from '@hachure/core';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { isApiError } from '../../ports/Api';
import { useAppSelector, useServices } from '../../providers/services';
import { selectNamesRevision, useOfflinePlacesQuery } from '../../queries/places.queries';

const TYPING_PAUSE_MS = 350;
/** A walker who has moved less than this is not worth searching again for. */
const MOVED_M = 100;
const NOTHING: PlaceResults = { places: [], caveat: null };

type Answer = PlaceResults | 'searching' | 'offline' | 'failed';

export interface PlaceSearch extends PlaceResults {
    status: 'searching' | 'done' | 'offline' | 'failed';
    /** The places on this device, at least, are those of the latest text. */
    isCurrent: boolean;
    retry(): void;
}

/** What the server finds, once the typing pauses. */
function useServerPlaces(text: string): { answer: Answer; retry(): void } {
    const { device, log } = useServices();
    const online = useAppSelector((state) => state.device.connection !== 'offline');
    const [tries, setTries] = useState(0);
    const [latest, setLatest] = useState<{ text: string; tries: number; answer: Answer }>();

    useEffect(() => {
        if (!text || !online) return;
        const request = new AbortController();
        function whyFailed(error: unknown): Answer {
            if (request.signal.aborted || isApiError(error, 'unreachable')) return 'offline';
            log.error('Searching for a place', error);
            return 'failed';
        }
        const cancel = device.clock.after(TYPING_PAUSE_MS, async () => {
            const answer = await device.api.places(text, request.signal).catch(whyFailed);
            if (!request.signal.aborted) setLatest({ text, tries, answer });
        });
        return () => {
            cancel();
            request.abort();
        };
    }, [device, log, text, online, tries]);

    const unanswered = online ? 'searching' : 'offline';
    const answer = latest?.text === text && latest.tries === tries ? latest.answer : unanswered;
    return { answer: text ? answer : NOTHING, retry: () => setTries(tries + 1) };
}

function merged(text: string, local: FoundPlace[], fromServer: FoundPlace[], origin: Position) {
    // Only the server knows counties, so it alone can tell which of several namesakes is meant.
    const lastWords = queryKeys(text).map((key) => key.split(' ').at(-1)!);
    const chosen = fromServer.filter(({ name, county }) =>
        lastWords.some((word) => namesCounty(word, county) && !searchKey(name).includes(word)),
    );
    const others = local.filter(({ name }) => !chosen.some((place) => place.name === name));
    // The server's copy of a place comes first, as it has the county.
    const matches = distinctPlaces(
        [...fromServer, ...others].filter(({ match }) => match !== 'guess'),
        Infinity,
    );
    const rankOf = ({ match }: FoundPlace) => PLACE_MATCHES.indexOf(match);
    return matches.length === 0
        ? fromServer
        : matches.sort(
              (a, b) => rankOf(a) - rankOf(b) || distanceM(origin, a) - distanceM(origin, b),
          );
}

/** Where distances are measured from: the walker, or failing that the centre of the map. */
export function useSearchOrigin(isNeeded: boolean): (Position & { isWalker: boolean }) | null {
    return useAppSelector(
        ({ position, map }) => {
            const { lat, lon } = position.fix ?? map.saved.restingCamera.centre;
            return isNeeded ? { lat, lon, isWalker: position.fix !== null } : null;
        },
        (a, b) => (a && b ? a.isWalker === b.isWalker && distanceM(a, b) < MOVED_M : a === b),
    );
}

/** Places from this device and from the server: the closest matches first, then the nearest. */
export function usePlaces(typed: string): PlaceSearch {
    const text = typed.length > PLACE_QUERY_MAX_CHARS ? '' : typed;
    const origin = useSearchOrigin(text !== '');
    const revision = useAppSelector(selectNamesRevision);
    const local = useOfflinePlacesQuery(origin ? { text, near: origin, revision } : skipToken);
    const { answer, retry } = useServerPlaces(text);
    const { places: fromServer, caveat } = typeof answer === 'object' ? answer : NOTHING;
    const places = useMemo(
        () => (origin ? merged(text, local.data ?? [], fromServer, origin) : []),
        [text, local.data, fromServer, origin],
    );
    const isCurrent = !text || local.currentData !== undefined || local.isError;
    const status = typeof answer === 'object' ? 'done' : answer;
    return { places, caveat, status: isCurrent ? status : 'searching', isCurrent, retry };
}
