import { type Camera, inGreatBritain, type SyncItem } from '@hachure/core';
import { ItemOnMap } from '../../../../app/src/components/Library/ItemOnMap';
import { LayeredMap } from '../../../../app/src/components/Map/LayeredMap';
import { useScene } from '../../../../app/src/components/Map/scene';
import { useAppSelector } from '../../../../app/src/providers/services';
import { formatScale } from '../../../../app/src/services/format/quantities';
import { bestReference } from '../../../../app/src/services/format/references';
import { dotted } from '../../../../app/src/services/format/text';
import { GridNumbers } from './GridNumbers';
import { MAP_MM, type Paper, PT_PER_MM } from './pageLayout';

interface MapPageProps {
    camera: Camera;
    paper: Paper;
    title: string;
    item: SyncItem | null | undefined;
}

function Footer({ camera: { centre }, paper: { scale }, title }: MapPageProps) {
    const settings = useAppSelector((state) => state.settings);
    // In the grid whose lines are printed, whatever Settings prefers.
    const grid = inGreatBritain(centre) ? 'osgb' : 'utm';
    const reference = bestReference({ ...settings, grid, grid_figures: 6 }, centre).text;
    return (
        <div className="map-footer">
            <b>{title}</b>
            <span className="scale-bar" style={{ width: `${1e6 / scale}mm` }}>
                1 km
            </span>
            <span>{dotted(formatScale(scale), `Centre ${reference}`, 'True north is up')}</span>
            <small>{dotted('Hachure', ...useScene().credits)}</small>
        </div>
    );
}

export function MapPage(props: MapPageProps) {
    const { camera, paper, item } = props;
    const chosenLayer = useAppSelector((state) => state.map.saved.chosenLayer);
    const { width, height } = MAP_MM[paper.orientation];
    const size = { width: Math.round(width * PT_PER_MM), height: Math.round(height * PT_PER_MM) };
    return (
        <div className="paper">
            <div className="map-frame" style={size}>
                <LayeredMap
                    still
                    opensOn={camera}
                    chosenLayer={chosenLayer}
                    overlay={<Footer {...props} />}
                >
                    {item && <ItemOnMap item={item} />}
                </LayeredMap>
                <GridNumbers camera={camera} size={size} />
            </div>
        </div>
    );
}
