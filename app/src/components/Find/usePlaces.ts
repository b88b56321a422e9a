import { PLACE_QUERY_MAX_CHARS, type PlaceResults } from '@hachure/core';
import { useEffect, useState } from 'react';
import { useAppSelector, useServices } from '../../providers/services';

const TYPING_PAUSE_MS = 350;
const NOTHING: PlaceResults = { places: [], caveat: null };

export type PlacesAnswer = PlaceResults | 'waiting' | 'unreachable';

/** What the server finds for some text, once the typing pauses. A reference is never sent. */
export function usePlaces(text: string, lookUp: boolean): { answer: PlacesAnswer; retry(): void } {
    const { api, clock } = useServices().device;
    const online = useAppSelector((state) => state.device.connection !== 'offline');
    const [tries, setTries] = useState(0);
    const [latest, setLatest] = useState<{ text: string; tries: number; answer: PlacesAnswer }>();

    useEffect(() => {
        const request = new AbortController();
        async function search(): Promise<PlacesAnswer> {
            if (!lookUp || text.length > PLACE_QUERY_MAX_CHARS) return NOTHING;
            return online
                ? api.places(text, request.signal).catch(() => 'unreachable')
                : 'unreachable';
        }
        const cancel = clock.after(TYPING_PAUSE_MS, async () => {
            const answer = await search();
            if (!request.signal.aborted) setLatest({ text, tries, answer });
        });
        return () => {
            cancel();
            request.abort();
        };
    }, [api, clock, text, lookUp, online, tries]);

    return {
        answer: latest?.text === text && latest.tries === tries ? latest.answer : 'waiting',
        retry: () => setTries(tries + 1),
    };
}
