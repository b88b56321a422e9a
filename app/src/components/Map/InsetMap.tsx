import type { Bbox } from '@hachure/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useMapView } from '../../providers/services';
import { Attribution } from './Attribution';
import { LayeredMap } from './LayeredMap';
import { useStyles } from './style';

/** The credit of a map that has no controls, above the platform's logo. */
export function CornerCredit() {
    const { logoHeightPt } = useMapView();
    return (
        <View style={[useStyles().insetCredit, { marginBottom: logoHeightPt }]}>
            <Attribution />
        </View>
    );
}

/** A still map on a scrolling page. */
export function InsetMap({
    bbox,
    heightPt,
    chosenLayer,
    children,
}: PropsWithChildren<{ bbox: Bbox; heightPt: number; chosenLayer?: string }>) {
    const styles = useStyles();
    return (
        <View style={[styles.inset, { height: heightPt }]}>
            <LayeredMap
                key={bbox.join()}
                still
                opensOn={{ bbox }}
                chosenLayer={chosenLayer}
                overlay={<CornerCredit />}
            >
                {children}
            </LayeredMap>
        </View>
    );
}
