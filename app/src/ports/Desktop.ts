import type { ComponentType, PropsWithChildren } from 'react';
import type { Cancel } from './Clock';

export interface BuyOnPhoneProps {
    /** What the Buy button would have said. */
    label: string;
    products: { id: string; name: string }[];
}

export type MenuProps = PropsWithChildren<{ title: string; onClose(): void }>;

/** What a desktop can do and a phone cannot. */
export interface Desktop {
    /** Takes the place of the Buy button. */
    BuyOnPhone: ComponentType<BuyOnPhoneProps>;
    /** Opens at the pointer, in place of a panel at the foot of the screen. */
    Menu: ComponentType<MenuProps>;
    /** Has the browser stream a file from the API to the disk. */
    saveDownload(download: { url: string; token: string; fileName: string }): Promise<void>;
    /** Deletes all that the app keeps on this computer, and starts it again. */
    clearComputer(): void;
    /** Keeps the keyboard inside a dialog's view until it is cancelled. */
    trapFocus(view: unknown, onEscape: () => void): Cancel;
}
