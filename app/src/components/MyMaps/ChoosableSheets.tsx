import { bboxesMeet, centreOf, type Collection, type Sheet, TILE_PT } from '@hachure/core';
import { memo } from 'react';
import { View } from 'react-native';
import { useAppSelector, useMapView } from '../../providers/services';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { useScene } from '../Map/scene';
import { SheetOutline } from '../Map/SheetOutline';
import { useStyles } from './style';

/** Narrower than this a sheet is too small to tap, and there are too many for a native map. */
const TAPPABLE_FROM_PT = 40;
const NAMED_FROM_PT = 110;

const LOOKS = {
    absent: { ownership: 'forSale', icon: 'plus' },
    chosen: { ownership: 'bought', icon: 'download' },
    queued: { ownership: 'installed', icon: 'clock-outline' },
    installed: { ownership: 'installed', icon: 'check' },
} as const;

const widthPt = ({ bbox }: Sheet, zoom: number) =>
    ((bbox[2] - bbox[0]) / 360) * TILE_PT * 2 ** zoom;

/** The zoom from which sheets of this size can be told apart by a finger. */
export function tappableZoom(sheets: Sheet[]): number {
    const widestPt = sheets.reduce((most, sheet) => Math.max(most, widthPt(sheet, 0)), 0);
    return Math.log2(TAPPABLE_FROM_PT / widestPt);
}

interface SheetProps {
    sheet: Sheet;
    chosen: boolean;
    named: boolean;
    onToggle(sheet: Sheet): void;
}

const ChoosableSheet = memo(function ChoosableSheet({
    sheet,
    chosen,
    named,
    onToggle,
}: SheetProps) {
    const styles = useStyles();
    const { Marker } = useMapView();
    const look = useAppSelector(({ installs }) => {
        const map = installs.maps[sheet.id];
        if (chosen) return 'chosen';
        return map ? (map.version > 0 ? 'installed' : 'queued') : 'absent';
    });
    const { ownership, icon } = LOOKS[look];
    const tone = chosen ? 'onSlate' : 'mapInk';
    return (
        <>
            <SheetOutline outline={sheet.outline} ownership={ownership} />
            {(named || look !== 'absent') && (
                <Marker
                    key={look}
                    at={centreOf(sheet.bbox)}
                    level={1}
                    onPress={() => onToggle(sheet)}
                >
                    <View
                        style={[
                            styles.tag,
                            chosen && styles.chosenTag,
                            ownership === 'installed' && styles.heldTag,
                        ]}
                    >
                        <Icon name={icon} tone={tone} size={16} />
                        {named && (
                            <Text
                                type="credit"
                                tone={tone}
                                numberOfLines={2}
                                maxFontSizeMultiplier={1.2}
                                style={styles.shrink}
                            >
                                {sheet.name}
                            </Text>
                        )}
                    </View>
                </Marker>
            )}
        </>
    );
});

interface SheetsProps extends Pick<SheetProps, 'onToggle'> {
    collection: Collection;
    sheets: Sheet[];
    chosenIds: Set<string>;
}

/** A collection's sheets on a map, or only its outline where they would be too small to tap. */
export function ChoosableSheets({ collection, sheets, chosenIds, onToggle }: SheetsProps) {
    const { view } = useScene();
    if (view.zoom < tappableZoom(sheets))
        return collection.outlines.map((outline, index) => (
            <SheetOutline key={index} outline={outline} ownership="bought" />
        ));
    return sheets
        .filter(({ bbox }) => bboxesMeet(bbox, view.bbox))
        .map((sheet) => (
            <ChoosableSheet
                key={sheet.id}
                sheet={sheet}
                chosen={chosenIds.has(sheet.id)}
                named={widthPt(sheet, view.zoom) >= NAMED_FROM_PT}
                onToggle={onToggle}
            />
        ));
}
