import { isAxiosError } from 'axios';
import { useState } from 'react';

/** A button that says how its work turned out. */
export function ActionButton({ label, run }: { label: string; run(): Promise<string> }) {
    const [outcome, setOutcome] = useState('');
    const failed = (error: unknown) =>
        (isAxiosError(error) && error.response?.data?.message) || String(error);
    return (
        <p>
            <button onClick={() => run().catch(failed).then(setOutcome)}>{label}</button>{' '}
            <small>{outcome}</small>
        </p>
    );
}
