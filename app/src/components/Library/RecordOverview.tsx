import type { ProfileMark } from '../Route/HeightProfile';
import { RecordProfile } from '../Route/RecordProfile';
import { RouteSummary } from '../Route/RouteSummary';
import { type LineItem, RecordFigures } from './RecordFigures';

/** A saved route's or track's figures and height profile. */
export function RecordOverview({ item, ...mark }: { item: LineItem } & ProfileMark) {
    if (item.kind === 'route') return <RouteSummary route={item.record} {...mark} />;
    return (
        <>
            <RecordFigures record={item.record} />
            <RecordProfile
                segments={item.record.segments}
                whyNone="This track has no heights."
                {...mark}
            />
        </>
    );
}
