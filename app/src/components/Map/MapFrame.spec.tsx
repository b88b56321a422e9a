import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { MapViewContext } from '../../providers/services';
import { CARD_RADIUS } from '../../theme/theme';
import { MapOverlay } from './MapFrame';

test("a map's controls stand clear of the platform's logo, which is lifted over the tab bar", () => {
    render(
        <MapViewContext value={{ logoHeightPt: 28 }}>
            <MapOverlay edges={[]} />
        </MapViewContext>,
    );
    const { marginBottom, paddingBottom } = StyleSheet.flatten(
        screen.UNSAFE_getByType(View).props.style,
    );
    expect(marginBottom + paddingBottom).toBeGreaterThan(CARD_RADIUS + 28);
});
