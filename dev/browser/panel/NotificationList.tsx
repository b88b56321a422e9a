import { useEffect, useState } from 'react';
import { notifications } from '../standIns/notifications';
import { Choice } from './Choice';

const SHOWN = 4;

export function NotificationList() {
    const [sounded, setSounded] = useState(notifications.sounded);
    useEffect(() => {
        const timer = setInterval(() => setSounded(notifications.sounded), 500);
        return () => clearInterval(timer);
    }, []);
    return (
        <>
            <h2>Notifications</h2>
            <Choice
                label="Alerts"
                setting="allowsNotifications"
                options={{ Allowed: true, Refused: false }}
            />
            <div role="log" aria-label="Notifications">
                {sounded.length === 0 && <p>None yet.</p>}
                {sounded
                    .slice(-SHOWN)
                    .reverse()
                    .map(({ id, atMs, title, body }) => (
                        <p key={id + atMs}>
                            {new Date(atMs).toLocaleTimeString('en-GB')} <b>{title}.</b> {body}
                        </p>
                    ))}
            </div>
        </>
    );
}
