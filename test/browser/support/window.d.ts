import type { Services } from '../../../app/src/services/createServices';
import type { knobs } from '../../../dev/browser/knobs';

declare global {
    interface Window {
        hachure: { services: Services; knobs: typeof knobs; upkeep(): Promise<unknown> };
    }
}
