import { skipToken } from '@reduxjs/toolkit/query';
import { useRecordQuery } from '../../../../app/src/queries/library.queries';
import { dotted } from '../../../../app/src/services/format/text';
import { RAIL_DESTINATIONS } from './NavigationRail';

const TITLES: Record<string, string> = {
    ...Object.fromEntries(RAIL_DESTINATIONS.map(({ name, label }) => [name, label])),
    About: 'About',
    ChooseSheets: 'Choose sheets',
    Conflict: 'Conflict',
    Deletion: 'Data deletion',
    EditorFind: 'Plan a route',
    Import: 'Import',
    Preview: 'Shop',
    Product: 'Shop',
    RouteEditor: 'Plan a route',
    SignIn: 'Sign in',
    Trim: 'Trim',
};

/** Names the page in the browser's tabs, history and bookmarks. */
export function WindowTitle({ screen, openId }: { screen: string; openId: string | null }) {
    const name = useRecordQuery(openId ?? skipToken).currentData?.summary.name;
    return <title>{dotted(name ?? TITLES[screen], 'Hachure')}</title>;
}
