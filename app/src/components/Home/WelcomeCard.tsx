import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { useAppSelector, useServices } from '../../providers/services';
import { basicLimitSeen, welcomeDismissed } from '../../reducer/map.reducer';
import { covers } from '../../services/maps/covers';
import { selectMySheets, selectOffer } from '../../services/shop/browse';
import { selectIsOnWalk } from '../../services/walking/selectIsOnWalk';
import type { State } from '../../store/store';
import { MapCard } from './MapCard';

/** From here in, the basic map is only enlarged, and plainly so. */
const BASIC_LIMIT_ZOOM = 12;

function selectIsNew(state: State): boolean {
    return !state.map.saved.welcomed && selectMySheets(state).length === 0;
}

function selectFirstPastLimit({ map: { saved }, installs }: State): boolean {
    return (
        !saved.hasSeenBasicLimit &&
        saved.restingCamera.zoom >= BASIC_LIMIT_ZOOM &&
        !Object.values(installs.maps).some(({ sheet }) => covers(sheet, saved.restingCamera.centre))
    );
}

/** True the first time that the user zooms in past the basic map, until they leave or dismiss it. */
export function useFirstPastLimit(): boolean {
    const dispatch = useDispatch();
    const { mapboxToken } = useServices().device;
    const isPast = useAppSelector((state) => {
        const hasMapbox = mapboxToken !== null && state.device.connection !== 'offline';
        return !selectIsOnWalk(state) && !hasMapbox && selectFirstPastLimit(state);
    });
    const wasPast = useRef(false);
    useEffect(() => {
        if (wasPast.current && !isPast) dispatch(basicLimitSeen());
        wasPast.current = isPast;
    }, [isPast, dispatch]);
    return isPast;
}

/** Says what the basic map lacks: once at the first launch, and once on zooming in past it. */
export function WelcomeCard({ isPastLimit }: { isPastLimit: boolean }) {
    const go = useGo();
    const dispatch = useDispatch();
    const isNew = useAppSelector((state) => !selectIsOnWalk(state) && selectIsNew(state));
    const sheet = useAppSelector((state) => (isPastLimit ? selectOffer(state) : undefined));
    const action = sheet
        ? { label: `See ${sheet.name}`, onPress: () => go.page('Product', { id: sheet.id }) }
        : { label: 'Browse walking maps', onPress: () => go.tab('MyMaps', { screen: 'Shop' }) };

    if (isPastLimit)
        return (
            <MapCard
                title="Too coarse to walk by"
                message="The basic map has no more detail here. A walking map adds paths and streams."
                action={action}
                onDismiss={() => dispatch(basicLimitSeen())}
            />
        );
    return (
        isNew && (
            <MapCard
                title="Heading for the hills?"
                message="This is the basic map. Walking maps add paths, streams and close contours, and need no signal."
                action={action}
                onDismiss={() => dispatch(welcomeDismissed())}
            />
        )
    );
}
