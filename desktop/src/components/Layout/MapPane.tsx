import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { MapScreen } from '../../../../app/src/components/Home/MapScreen';
import { RecordOverview } from '../../../../app/src/components/Library/RecordOverview';
import { ProfileMarker } from '../../../../app/src/components/Route/ProfileMarker';
import { useServices } from '../../../../app/src/providers/services';
import { useRecordQuery } from '../../../../app/src/queries/library.queries';
import { mapRequested, shownChanged } from '../../../../app/src/reducer/map.reducer';
import { linesOf } from '../../../../app/src/storage/recordLines';
import { useStyles } from './style';

/** The main map. The route or track whose page is open is fitted to it, with its profile beneath. */
export function MapPane({ openId }: { openId: string | null }) {
    const styles = useStyles();
    const { store } = useServices();
    const { summary, item } = useRecordQuery(openId ?? skipToken).currentData ?? {};
    const lines = useMemo(() => item && linesOf(item), [item]);
    const [mark, setMark] = useState<{ id: string | null; distanceM: number }>();
    const markM = mark?.id === openId ? mark.distanceM : null;
    const { kind, sketch } = summary ?? {};

    useEffect(() => {
        if (!kind || !sketch?.bbox) return;
        store.dispatch(shownChanged({ route: null, track: null, [kind]: openId }));
        store.dispatch(mapRequested({ bbox: sketch.bbox }));
    }, [store, openId, kind, sketch?.bbox]);

    return (
        <>
            <MapScreen hidesWalkPanel={openId !== null}>
                {lines && markM !== null && <ProfileMarker lines={lines} markM={markM} />}
            </MapScreen>
            {/* There from the start, and of one height, so that the fit is to the map's final size. */}
            {openId && (
                <View role="group" aria-label="Profile" style={styles.profile}>
                    {item && item.kind !== 'waypoint' && (
                        <RecordOverview
                            item={item}
                            markM={markM}
                            onMark={(distanceM) => setMark({ id: openId, distanceM })}
                        />
                    )}
                </View>
            )}
        </>
    );
}
