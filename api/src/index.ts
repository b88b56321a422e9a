export type { GooglePlaySettings, Settings } from './config/settings';
export { type BackOffice, openBackOffice } from './operator/backOffice';
export { type RunningServer, startServer } from './server';
