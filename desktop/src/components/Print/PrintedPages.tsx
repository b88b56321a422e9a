import type { Camera, SyncItem } from '@hachure/core';
import { createPortal } from 'react-dom';
import { Text } from '../../../../app/src/components/Common/Text';
import { HazardsCard } from '../../../../app/src/components/Route/HazardsCard';
import { LegsCard } from '../../../../app/src/components/Route/LegsCard';
import { RouteSummary } from '../../../../app/src/components/Route/RouteSummary';
import { dotted } from '../../../../app/src/services/format/text';
import { ThemeContext, THEMES } from '../../../../app/src/theme/theme';
import { PixelRatioContext } from '../../map/Surface';
import { MapPage } from './MapPage';
import type { Paper } from './pageLayout';
import './print.css';

/** 240 dots an inch, which is about what the sheets' tiles hold at their own scale. */
const PIXEL_RATIO = 2.5;

interface PrintedPagesProps {
    cameras: Camera[];
    paper: Paper;
    item: SyncItem | null | undefined;
    withCard: boolean;
}

/** The preview is what prints. It is outside the app's views, which a browser cannot break into pages. */
export function PrintedPages({ cameras, paper, item, withCard }: PrintedPagesProps) {
    return createPortal(
        <ThemeContext value={THEMES.light}>
            <PixelRatioContext value={PIXEL_RATIO}>
                <section aria-label="Pages" tabIndex={0} className={`pages ${paper.orientation}`}>
                    {cameras.map((camera, index) => (
                        <MapPage
                            key={JSON.stringify([camera, paper])}
                            title={dotted(
                                item?.record.name,
                                `Map ${index + 1} of ${cameras.length}`,
                            )}
                            {...{ camera, paper, item }}
                        />
                    ))}
                    {withCard && item?.kind === 'route' && (
                        <div className="paper route-card">
                            <Text type="heading">{item.record.name}</Text>
                            <RouteSummary route={item.record} />
                            <HazardsCard points={item.record.points} />
                            <LegsCard route={item.record} onPaper />
                        </div>
                    )}
                </section>
            </PixelRatioContext>
        </ThemeContext>,
        document.body,
    );
}
