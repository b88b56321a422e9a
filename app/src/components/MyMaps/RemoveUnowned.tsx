import { useAppSelector, useServices } from '../../providers/services';
import { formatCount } from '../../services/format/quantities';
import { Button } from '../Common/Button';
import { usePrompts, useTask } from '../Prompts/usePrompts';

/** Fewer than this can be deleted row by row. */
const OFFERED_FROM_SHEETS = 10;

/** After a refund or a sign-out, a collection's sheets are loose rows, and may be thousands. */
export function RemoveUnowned() {
    const { myMaps } = useServices();
    const { confirm } = usePrompts();
    const maps = useAppSelector((state) => state.installs.maps);
    const owned = useAppSelector((state) => state.shop.owned);
    const ids = Object.keys(maps).filter((id) => !(id in owned) && maps[id]!.state !== 'deleting');
    const label = `Delete ${formatCount(ids.length, 'sheet')}`;
    const remove = useTask('They could not be deleted', async () => {
        const message =
            'They are not on an account that is signed in here. An account that owns them can download them again at no charge.';
        if (await confirm({ title: `${label}?`, message, yes: 'Delete', danger: true }))
            await myMaps.delete(...ids);
    });
    if (ids.length < OFFERED_FROM_SHEETS) return null;
    return <Button look="onPage" label={`${label} not on your account`} {...remove} />;
}
