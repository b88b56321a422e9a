import { useDispatch } from 'react-redux';
import { useGo } from '../../navigation/useGo';
import { mapRequested, pinChanged } from '../../reducer/map.reducer';
import { FindPage } from '../Find/FindScreen';

/** Find Place, opened over the editor so that the route being drawn stays as it is. */
export function EditorFindScreen() {
    const go = useGo();
    const dispatch = useDispatch();
    return (
        <FindPage
            onFound={({ name, at, zoom, waypointId }) => {
                dispatch(pinChanged({ name, at, waypointId, panelOpen: false }));
                dispatch(mapRequested({ centre: at, zoom }));
                go.back();
            }}
        />
    );
}
