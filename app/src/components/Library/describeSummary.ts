import { GLUE } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import type { Units } from '../../services/format/units';
import type { Summary } from '../../storage/summaries';

/** "13.8 km · 985 m up". */
export function describeSummary(summary: Summary<'route' | 'track'>, units: Units): string {
    const { distance_m, ascent_m } = summary;
    const least = summary.kind === 'route' && summary.ascent_partial ? 'at least ' : '';
    return dotted(
        units.distance(distance_m),
        ascent_m !== null && `${least}${units.height(ascent_m)}${GLUE}up`,
    );
}
