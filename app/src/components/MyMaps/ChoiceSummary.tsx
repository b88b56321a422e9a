import { useEffect } from 'react';
import { View } from 'react-native';
import { useAppSelector, useIsDesktop, useServices } from '../../providers/services';
import { formatBytes, formatCount } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { totalSizeBytes } from '../../services/maps/collectionStatus';
import { measureFreeBytes } from '../../services/maps/space';
import { Text } from '../Common/Text';
import { useUnits } from '../Common/useUnits';
import type { useSheetChoice } from './useSheetChoice';

type Choice = ReturnType<typeof useSheetChoice>;

/** What has been chosen so far, or how to begin. */
export function ChoiceSummary({ chosen, route, isTappable }: Choice & { isTappable: boolean }) {
    const units = useUnits();
    const services = useServices();
    useEffect(() => services.reportFailure(measureFreeBytes(services)), [services]);
    const freeBytes = useAppSelector((state) => state.device.space?.freeBytes);
    const press = useIsDesktop() ? 'Click' : 'Tap';
    function headline() {
        if (chosen.length > 0)
            return dotted(formatCount(chosen.length, 'sheet'), formatBytes(totalSizeBytes(chosen)));
        if (route) return 'Nothing more to download';
        return isTappable
            ? `${press} the sheets that you want`
            : `${press} an area to see its sheets`;
    }
    const outside =
        route && route.outsideM > 0 && `${units.distance(route.outsideM)} lies off these sheets`;
    return (
        <View aria-live="polite">
            <Text type="strong">{headline()}</Text>
            <Text type="detail" tone="muted" numberOfLines={2}>
                {dotted(
                    route?.name ?? false,
                    outside || (freeBytes !== undefined && `${formatBytes(freeBytes)} free`),
                )}
            </Text>
        </View>
    );
}
