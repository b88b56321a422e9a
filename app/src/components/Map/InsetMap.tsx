import type { Bbox } from '@hachure/core';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Attribution } from './Attribution';
import { LayeredMap } from './LayeredMap';
import { useStyles } from './style';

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
                overlay={
                    <View style={styles.insetCredit}>
                        <Attribution />
                    </View>
                }
            >
                {children}
            </LayeredMap>
        </View>
    );
}
