import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../providers/services';

/** Runs the compass while this screen is the one in view. */
export function useCompass(): void {
    const { compass } = useServices();
    useFocusEffect(useCallback(() => compass.subscribe(), [compass]));
}
