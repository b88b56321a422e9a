import { Button, LinkButton } from '../Common/Button';
import { EmptyState } from '../Common/EmptyState';
import { Status } from '../Common/Status';
import type { Search } from './useSearch';

const EXAMPLES = 'SD 37142 07478\n30U 512345 5432100\n54.45, -3.21';

const UNREADABLE = {
    malformed: {
        icon: 'grid-off',
        title: 'Not a recognised reference',
        message: `Check the letters and count the figures. These all work:\n${EXAMPLES}`,
    },
    irishGrid: {
        icon: 'grid-off',
        title: 'Not a recognised reference',
        message:
            'Hachure does not read the Irish Grid: give a latitude and longitude instead. A British reference has two letters.',
    },
    linkWithoutPosition: {
        icon: 'link-off',
        title: 'That link holds no position',
        message:
            'A short link never does. Open it in a browser, then copy the full address or the coordinates.',
    },
} as const;

const UNANSWERED = {
    offline: {
        icon: 'cloud-off-outline',
        title: 'Needs a connection',
        message:
            'That name is not on this device. References, your waypoints, towns and the names on your maps work anywhere.',
        footnote: 'Needs a connection to find other places and postcodes.',
    },
    failed: {
        icon: 'alert-circle-outline',
        title: 'Search is not working',
        message: 'The server could not search just now. Try again in a moment.',
        footnote: 'The server could not search just now, so these are only from this device.',
    },
} as const;

const CAVEATS = {
    district_only: 'Only its postcode district is known, so this may be some way off.',
    no_british_postcodes: 'This server has no British postcodes loaded.',
};

/** Says why there are no results. */
export function NoResults({ search: { query, status, retry } }: { search: Search }) {
    if (query.kind in UNREADABLE)
        return <EmptyState {...UNREADABLE[query.kind as keyof typeof UNREADABLE]} />;
    if (query.kind === 'words' && !query.text)
        return (
            <EmptyState
                icon="map-search-outline"
                title="Where to?"
                message={`Type a place, a postcode, one of your waypoints, or a reference such as\n${EXAMPLES}`}
            />
        );
    if (status === 'searching') return <EmptyState icon="busy" title="Searching" />;
    if (status === 'done')
        return (
            <EmptyState
                icon="map-marker-question-outline"
                title="Nothing found"
                message="Check the spelling, or try somewhere larger nearby."
            />
        );
    return (
        <EmptyState {...UNANSWERED[status]}>
            <Button label="Try again" onPress={retry} />
        </EmptyState>
    );
}

/** What the user should know before trusting the results. */
export function cautionOf({ query, results, caveat }: Search): string | null {
    if (caveat) return CAVEATS[caveat];
    if (results[0]?.match === 'guess') return 'No exact match. These only have similar names.';
    switch (query.kind) {
        case 'ambiguous':
            return 'That is ambiguous: it gives more than one position. Choose the one you mean.';
        case 'referenceOrPostcode':
            return `${query.text} can be a postcode or a grid square.`;
        case 'lettersAssumed':
            return `The letters ${query.text.slice(0, 2)} are assumed, from where the map is.`;
        default:
            return null;
    }
}

/** Under results that came only from the device. */
export function MissingResults({ search: { status, retry } }: { search: Search }) {
    if (status !== 'offline' && status !== 'failed') return null;
    return (
        <>
            <Status icon={UNANSWERED[status].icon} text={UNANSWERED[status].footnote} />
            {status === 'failed' && <LinkButton label="Try again" icon="refresh" onPress={retry} />}
        </>
    );
}
