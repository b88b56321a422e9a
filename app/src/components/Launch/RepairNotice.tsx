import { useDispatch } from 'react-redux';
import { useAppSelector } from '../../providers/services';
import { deviceChanged } from '../../reducer/device.reducer';
import { Button } from '../Common/Button';
import { Text } from '../Common/Text';
import { Dialog } from '../Prompts/Overlays';

const OUTCOMES = {
    whole: 'Everything in it could still be read, and has been saved.',
    partial:
        'All that could be read has been saved, but some may be missing. If you have an account, Route Sync brings back whatever was synced.',
};

/** Stays until it is dismissed, since the repair may have happened with the phone in a pocket. */
export function RepairNotice() {
    const dispatch = useDispatch();
    const repair = useAppSelector((state) => state.device.databaseRepair);
    if (!repair) return null;
    const close = () => dispatch(deviceChanged({ databaseRepair: null }));
    return (
        <Dialog title="A damaged file was repaired" onClose={close}>
            <Text tone="muted">
                The file that holds your routes and tracks was damaged. {OUTCOMES[repair]}
            </Text>
            <Button label="OK" onPress={close} />
        </Dialog>
    );
}
