import type { State } from '../../store/store';

export const selectIsOnWalk = ({ recording, following }: State) =>
    recording.current !== null || following.route !== null;
