import { tileFile, tilesIn } from '@hachure/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector } from '../../providers/services';
import { BASIC_MAP, layerChosen } from '../../reducer/map.reducer';
import { formatScale } from '../../services/format/quantities';
import { dotted } from '../../services/format/text';
import { covers } from '../../services/maps/covers';
import { BASIC_IDS } from '../../services/maps/basicLayers';
import { mapFolder } from '../../services/maps/folders';
import { Button, ButtonRow } from '../Common/Button';
import { Icon } from '../Common/Icon';
import { Text } from '../Common/Text';
import { Touchable } from '../Common/Touchable';
import { useScene } from '../Map/scene';
import { SheetThumbnail, Thumbnail, useImageUri } from '../Shop/pictures';
import { BottomPanel } from '../Prompts/Overlays';
import { useStyles } from './style';

/** About what the atlas's deepest zoom comes to on a phone. */
const BASIC_SCALE = 500_000;

function BasicThumbnail() {
    const path = useAppSelector(({ installs: { tileSources }, map }) => {
        const { centre } = map.saved.restingCamera;
        const mount = [tileSources[BASIC_IDS.atlasGround], tileSources[BASIC_IDS.world]].find(
            (basic) => basic && covers(basic, centre),
        );
        const [tile] = tilesIn(
            [centre.lon, centre.lat, centre.lon, centre.lat],
            mount?.max_zoom ?? 0,
        );
        return `${mapFolder(mount?.id ?? BASIC_IDS.world)}/${tileFile(tile!)}`;
    });
    return <Thumbnail uri={useImageUri(path)} />;
}

export function LayersPanel({ onClose }: { onClose(): void }) {
    const styles = useStyles();
    const go = useGo();
    const dispatch = useDispatch();
    const { restingCamera, chosenLayer } = useAppSelector((state) => state.map.saved);
    const { maps, tileSources } = useAppSelector((state) => state.installs);
    const here = Object.values(maps)
        .map((map) => map.sheet)
        .filter((sheet) => sheet.id in tileSources && covers(sheet, restingCamera.centre))
        .sort((a, b) => a.scale - b.scale);
    const uppermost = useScene().sheets.findLast((sheet) => covers(sheet, restingCamera.centre));
    const current =
        chosenLayer === BASIC_MAP
            ? BASIC_MAP
            : ((here.find(({ id }) => id === chosenLayer) ?? uppermost ?? here[0])?.id ??
              BASIC_MAP);

    const closing = (action: () => void) => () => {
        action();
        onClose();
    };
    const layer = (id: string, name: string, detail: string, picture: ReactNode) => (
        <Touchable
            key={id}
            role="radio"
            aria-checked={id === current}
            onPress={closing(() => dispatch(layerChosen(id)))}
            style={[styles.layer, id === current && styles.chosenLayer]}
        >
            {picture}
            <View style={styles.fill}>
                <Text type="row">{name}</Text>
                <Text type="detail" tone="muted">
                    {detail}
                </Text>
            </View>
            <Icon
                name={id === current ? 'check-circle' : 'circle-outline'}
                tone={id === current ? 'good' : 'outline'}
            />
        </Touchable>
    );

    return (
        <BottomPanel title="Layers" onClose={onClose}>
            <View role="radiogroup" aria-label="Layer" style={styles.layers}>
                {here.map((sheet) =>
                    layer(
                        sheet.id,
                        sheet.name,
                        dotted(formatScale(sheet.scale), sheet.code),
                        <SheetThumbnail sheet={sheet} />,
                    ),
                )}
                {layer(
                    BASIC_MAP,
                    'Basic map',
                    dotted(formatScale(BASIC_SCALE), 'Built in'),
                    <BasicThumbnail />,
                )}
            </View>
            {here.length === 0 && (
                <Text type="detail" tone="muted">
                    None of your walking maps covers the centre of the map.
                </Text>
            )}
            <ButtonRow>
                <Button
                    look="quiet"

                    label="Legend"
                    onPress={closing(() => go.page('Legend'))}
                />
                <Button
                    look="quiet"

                    label="More maps"
                    onPress={closing(() => go.tab('MyMaps', { screen: 'Shop' }))}
                />
            </ButtonRow>
        </BottomPanel>
    );
}
