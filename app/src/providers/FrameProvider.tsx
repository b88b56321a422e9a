import { createContext, type PropsWithChildren, use } from 'react';
import { Measured } from '../components/Common/Measured';
import type { Size } from '@hachure/core';

const TABLET_MIN_SIDE = 600;
const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 480;

export const FrameContext = createContext<Size>({ width: 0, height: 0 });

/** Measures the app's own frame, which in split view is not the screen. */
export function FrameProvider({ children }: PropsWithChildren) {
    return <Measured>{(size) => <FrameContext value={size}>{children}</FrameContext>}</Measured>;
}

export function useFrame() {
    const { width, height } = use(FrameContext);
    return {
        width,
        height,
        isTablet: Math.min(width, height) >= TABLET_MIN_SIDE,
        isNarrow: width < NARROW_WIDTH,
        /** A phone on its side. */
        isShort: height < SHORT_HEIGHT && width > height,
        isLandscape: width > height,
    };
}
