export interface Notification {
    /** It replaces any earlier one with this id, shown or waiting. */
    id: string;
    title: string;
    body: string;
    /** The system holds it for this long, and then shows it even if the app has died. */
    delayS?: number;
}

/** Local notifications, which sound and vibrate. */
export interface Notifications {
    /** Whether they will be heard. */
    allowed(): Promise<boolean>;
    /** Shows the system's prompt, if it still may. */
    ask(): Promise<void>;
    show(notification: Notification): Promise<void>;
    /** Removes it, shown or waiting. */
    cancel(id: string): Promise<void>;
}
