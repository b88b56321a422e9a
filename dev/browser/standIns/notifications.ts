import { systemClock } from '../../../app/src/ports/Clock';
import { FakeNotifications } from '../../../test/fakes/FakeNotifications';
import { simulation } from '../simulation';

export const notifications = Object.assign(new FakeNotifications(systemClock), {
    allowed: async () => simulation.get().allowsNotifications,
});
