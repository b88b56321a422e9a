import type { Collection } from '@hachure/core';
import { useMemo } from 'react';
import { useAppSelector } from '../../providers/services';
import { formatCount, formatWhole } from '../../services/format/quantities';
import { selectSheetsOf } from '../../services/shop/collections';
import { savingOf, totalPriceOf } from '../../services/shop/Prices';
import { Status } from '../Common/Status';
import { useLocalPrices } from './usePrices';

/** Compares a collection's price with that of the sheets in it that the user does not yet own. */
export function Saving({ collection }: { collection: Collection }) {
    const sheets = useAppSelector((state) => selectSheetsOf(state, collection));
    const owned = useAppSelector((state) => state.shop.owned);
    const lacking = useMemo(() => sheets.filter(({ id }) => !(id in owned)), [sheets, owned]);
    const soldSingly = useMemo(() => lacking.filter(({ for_sale }) => for_sale), [lacking]);
    const prices = useLocalPrices([collection, ...soldSingly]);
    const saving = savingOf(collection, soldSingly, prices);
    const exclusiveCount = lacking.length - soldSingly.length;

    if (saving && saving.amount > 0) {
        const which =
            lacking.length < sheets.length ? `the other ${formatWhole(lacking.length)}` : 'them';
        return (
            <Status
                icon="tag-outline"
                tone="good"
                text={`Saves ${saving.text} on buying ${which} one by one.`}
            />
        );
    }
    if (exclusiveCount > 0) {
        return (
            <Status
                icon="layers-outline"
                text={`Includes ${formatCount(exclusiveCount, 'sheet')} not sold separately.`}
            />
        );
    }
    const singly = saving && totalPriceOf(soldSingly, prices);
    return (
        singly && (
            <Status
                icon="tag-outline"
                text={`No saving: what you lack costs ${singly.text} separately.`}
            />
        )
    );
}
