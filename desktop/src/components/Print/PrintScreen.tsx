import { viewBbox } from '@hachure/core';
import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../app/src/components/Common/Button';
import { Card } from '../../../../app/src/components/Common/Card';
import { Chips } from '../../../../app/src/components/Common/Chips';
import { Column, Page } from '../../../../app/src/components/Common/Page';
import { Status } from '../../../../app/src/components/Common/Status';
import { useAppSelector, useServices } from '../../../../app/src/providers/services';
import { formatCount, formatScale } from '../../../../app/src/services/format/quantities';
import { linesOf } from '../../../../app/src/storage/recordLines';
import { RAIL_PT, SIDE_PANEL_PT, useStyles } from '../Layout/style';
import { MAX_PAGES, pagesAlong, pagesOver, type Paper } from './pageLayout';
import { pagesDrawn } from './pagesDrawn';
import { PrintedPages } from './PrintedPages';
import { useLineToPrint } from './useLineToPrint';

const SCALES = ([25000, 50000] as const).map((scale) => [scale, formatScale(scale)] as const);
const ORIENTATIONS = [
    ['portrait', 'Portrait'],
    ['landscape', 'Landscape'],
] as const;

/** Prints the map's view, or the route or track that is shown on it. */
export function PrintScreen() {
    const styles = useStyles();
    const { store } = useServices();
    const restingCamera = useAppSelector((state) => state.map.saved.restingCamera);
    const item = useLineToPrint();
    const [paper, setPaper] = useState<Paper>({ scale: 25000, orientation: 'portrait' });
    const [subject, setSubject] = useState<'line' | 'view'>('line');
    // As it was when this opened, since printing resizes the window.
    const [view] = useState(() =>
        viewBbox(restingCamera, {
            width: innerWidth - RAIL_PT - SIDE_PANEL_PT,
            height: innerHeight,
        }),
    );
    const line = subject === 'line' ? item : null;
    const cameras = useMemo(
        () => (line ? pagesAlong(linesOf(line), paper) : pagesOver(view, paper)),
        [line, view, paper],
    );

    const [isPreparing, setPreparing] = useState(false);
    async function print() {
        setPreparing(true);
        await pagesDrawn(store);
        setPreparing(false);
        window.print();
    }

    return (
        <View style={[styles.sidePanel, styles.wholeHeight]}>
            <Page title="Print">
                <Column>
                    {item && (
                        <Card title={item.record.name}>
                            <Chips
                                label="What to print"
                                options={
                                    [
                                        ['line', `The whole ${item.kind}`],
                                        ['view', 'The view'],
                                    ] as const
                                }
                                value={subject}
                                onChange={setSubject}
                            />
                        </Card>
                    )}
                    <Card title="On A4">
                        <Chips
                            label="Scale"
                            options={SCALES}
                            value={paper.scale}
                            onChange={(scale) => setPaper({ ...paper, scale })}
                        />
                        <Chips
                            label="Orientation"
                            options={ORIENTATIONS}
                            value={paper.orientation}
                            onChange={(orientation) => setPaper({ ...paper, orientation })}
                        />
                    </Card>
                    {cameras ? (
                        <>
                            <Button
                                icon="printer"
                                label={`Print ${formatCount(cameras.length, 'map')}`}
                                busy={isPreparing}
                                onPress={print}
                            />
                            <Status
                                icon="ruler"
                                text={`Print at 100%, not to fit. A kilometre is then ${1e6 / paper.scale} mm.`}
                            />
                        </>
                    ) : (
                        <Status
                            icon="alert-circle"
                            tone="danger"
                            text={`That would take over ${MAX_PAGES} pages. Go back, zoom in to a part of it, and print that view.`}
                        />
                    )}
                </Column>
            </Page>
            {useIsFocused() && cameras && (
                <PrintedPages cameras={cameras} paper={paper} item={item} withCard={!!line} />
            )}
        </View>
    );
}
