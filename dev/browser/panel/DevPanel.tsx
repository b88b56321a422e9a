import { type PropsWithChildren, useState } from 'react';
import type { Services } from '../../../app/src/services/createServices';
import type { Setup } from '../controlServer';
import { billing } from '../standIns/simulatedPhone';
import { Choice } from './Choice';
import { ActionButton } from './ActionButton';
import './panel.css';
import { ServerControls } from './ServerControls';
import { WalkingControls } from './WalkingControls';

const ROOM_FOR_PANEL = '(min-width: 800px) and (min-height: 500px)';

function PhoneControls() {
    return (
        <>
            <h2>Network and storage</h2>
            <Choice
                label="Connection"
                setting="connection"
                options={{ 'Wi-Fi': 'wifi', 'Mobile data': 'mobile', Offline: 'offline' }}
            />
            <Choice
                label="Link speed"
                setting="linkBytesPerS"
                options={{ '0.3 MB/s': 300_000, '3 MB/s': 3_000_000, Unlimited: 0 }}
            />
            <Choice
                label="Free space"
                setting="freeBytes"
                options={{ '38 GB': 38_200_000_000, '260 MB': 260_000_000, '100 MB': 100_000_000 }}
            />

            <h2>App store</h2>
            <Choice
                label="Next answer"
                setting="vendorAnswer"
                options={{
                    Paid: 'paid',
                    Cancelled: 'cancelled',
                    Declined: 'declined',
                    'Awaiting approval': 'awaiting_approval',
                    'Already owned': 'already_owned',
                    Unavailable: 'unavailable',
                }}
            />
            <ActionButton
                label="Approve waiting payments"
                run={() => billing.approveAll().then(() => 'Done.')}
            />
            <ActionButton
                label="Forget its purchases"
                run={() => billing.forgetAll().then(() => 'Done.')}
            />
        </>
    );
}

/** The app, beside the panel that controls its simulated phone. `?panel=off` leaves the panel out. */
export function DevPanel({
    setup,
    services,
    children,
}: PropsWithChildren<{ setup: Setup; services: Services }>) {
    const wanted = new URLSearchParams(location.search).get('panel') !== 'off';
    const [open, setOpen] = useState(() => wanted && matchMedia(ROOM_FOR_PANEL).matches);
    const [asPhone, setAsPhone] = useState(true);
    return (
        <div className="dev-page">
            <main className="stage">
                <div className={open && asPhone ? 'handset phone' : 'handset'}>{children}</div>
            </main>
            {wanted && !open && (
                <button className="panel-handle" onClick={() => setOpen(true)}>
                    Device
                </button>
            )}
            {open && (
                <aside className="panel">
                    <header>
                        <h1>Device</h1>
                        <button onClick={() => setOpen(false)}>Hide</button>
                    </header>
                    <label>
                        Phone-sized screen
                        <input
                            type="checkbox"
                            checked={asPhone}
                            onChange={() => setAsPhone(!asPhone)}
                        />
                    </label>
                    <WalkingControls services={services} />
                    <PhoneControls />
                    <ServerControls setup={setup} services={services} />
                </aside>
            )}
        </div>
    );
}
