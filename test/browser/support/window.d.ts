import type { Services } from '../../../app/src/services/createServices';
import type { simulation } from '../../../dev/browser/simulation';

declare global {
    interface Window {
        hachure: { services: Services; simulation: typeof simulation };
    }
}
