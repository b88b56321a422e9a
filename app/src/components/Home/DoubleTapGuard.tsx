import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../providers/services';

const GUARD_MS = 600;

/** Takes all touches for a moment, so that a double tap cannot land on a control that has just appeared. */
export function DoubleTapGuard() {
    const { clock } = useServices().device;
    const [isUp, setIsUp] = useState(true);
    useEffect(() => clock.after(GUARD_MS, () => setIsUp(false)), [clock]);
    return isUp && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
