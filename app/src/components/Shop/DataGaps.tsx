import { type Sheet, SOURCE_GAPS, type SourceGap } from '@hachure/core';
import { Status } from '../Common/Status';

const GAP_NAMES: Record<SourceGap, string> = {
    rights_of_way: 'rights of way',
    crags: 'crags',
    walls: 'walls',
};

/** Says what a walker would expect of a map, and will not find on these sheets. */
export function DataGaps({ sheets }: { sheets: Sheet[] }) {
    const gaps = SOURCE_GAPS.filter((gap) =>
        sheets.some(({ lacks }) => lacks?.includes(gap) ?? true),
    );
    if (gaps.length === 0) return null;
    const isCertain = sheets.every(({ lacks }) => lacks?.length === gaps.length);
    const names = gaps
        .map((gap) => GAP_NAMES[gap])
        .join(', ')
        .replace(/, ([^,]+)$/, ' or $1');
    return (
        <Status
            icon="information-outline"
            text={`${isCertain ? 'Does not' : 'May not'} show ${names}.`}
        />
    );
}
