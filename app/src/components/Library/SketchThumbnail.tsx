import { cornersOf } from '@hachure/core';
import { memo } from 'react';
import { Image, type ImageStyle, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppSelector } from '../../providers/services';
import { thumbnailTiles } from '../../services/maps/thumbnailTiles';
import type { Sketch } from '../../storage/sketch';
import { useTheme } from '../../theme/theme';
import { THUMBNAIL, useStyles as useCommonStyles } from '../Common/style';
import type { LineKind } from '../Map/MapLine';
import { Thumbnail, useImageUri } from '../Shop/pictures';
import { useStyles } from './style';

const LINE_LOOKS = {
    route: { core: 'route', casing: 'routeCasing' },
    track: { core: 'track', casing: 'mapHalo' },
} as const;

function Tile({ path, frame }: { path: string; frame: ImageStyle }) {
    const styles = useStyles();
    const uri = useImageUri(path);
    return uri && <Image source={{ uri }} fadeDuration={0} style={[styles.tile, frame]} />;
}

export const SketchThumbnail = memo(function SketchThumbnail({
    kind,
    sketch,
}: {
    kind: LineKind;
    sketch: Sketch | null;
}) {
    const styles = useStyles();
    const common = useCommonStyles();
    const { colors } = useTheme();
    const tileSources = useAppSelector((state) => state.installs.tileSources);
    if (!sketch) return <Thumbnail uri={null} />;
    const { tiles, place } = thumbnailTiles(tileSources, sketch.bbox, THUMBNAIL);
    const d = sketch.lines.map((line) => `M${cornersOf(line).map(place).join('L')}`).join('');
    const stroke = { d, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
    return (
        <View aria-hidden style={common.thumbnail}>
            {tiles.map(({ path, revision, frame }) => (
                <Tile key={path + revision} path={path} frame={frame} />
            ))}
            <Svg width={THUMBNAIL} height={THUMBNAIL} style={styles.overTiles}>
                <Path {...stroke} stroke={colors[LINE_LOOKS[kind].casing]} strokeWidth={4.5} />
                <Path {...stroke} stroke={colors[LINE_LOOKS[kind].core]} strokeWidth={2.5} />
            </Svg>
        </View>
    );
});
