import type { ComponentType } from 'react';
import type { Cancel } from './Clock';

export interface BuyOnPhoneProps {
    /** What the Buy button would have said. */
    label: string;
    products: { id: string; name: string }[];
}

/** What a desktop can do and a phone cannot. */
export interface Desktop {
    /** Takes the place of the Buy button. */
    BuyOnPhone: ComponentType<BuyOnPhoneProps>;
    /** Has the browser stream a file from the API to the disk. */
    saveDownload(download: { url: string; token: string; fileName: string }): Promise<void>;
    /** Deletes all that the app keeps on this computer, and starts it again. */
    clearComputer(): void;
    /** Keeps the keyboard inside a dialog's view until it is cancelled. */
    trapFocus(view: unknown, onEscape: () => void): Cancel;
}
