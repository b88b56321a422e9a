import type { Sheet } from '@hachure/core';
import { useAppSelector, useServices } from '../../providers/services';
import { savePackage } from '../../services/maps/savePackage';
import { type MenuItem, usePrompts } from '../Prompts/usePrompts';

/** Offered only on a desktop, and only for a sheet that the account owns. */
export function useSaveForPhone({ id, name }: Sheet): MenuItem | undefined {
    const services = useServices();
    const { desktop } = services.device;
    const { attempt, tell } = usePrompts();
    const isOwned = useAppSelector((state) => id in state.shop.owned);
    if (!desktop || !isOwned) return undefined;
    const save = async () =>
        tell(
            `Saving ${name}`,
            `Once your browser has saved ${await savePackage(services, desktop, id)}, copy it to your phone without unzipping it. Then, in Hachure there, choose Import from file in My Maps.`,
        );
    return {
        label: 'Save for your phone',
        icon: 'cellphone-arrow-down',
        onPress: () => attempt('It could not be saved', save),
    };
}
