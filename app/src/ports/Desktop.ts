import type { Cancel } from './Clock';

/** What a desktop can do and a phone cannot. */
export interface Desktop {
    /** Deletes all that the app keeps on this computer, and starts it again. */
    clearComputer(): void;
    /** Keeps the keyboard inside a dialog's view until it is cancelled. */
    trapFocus(view: unknown, onEscape: () => void): Cancel;
}
