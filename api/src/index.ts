export type { GooglePlaySettings, Settings } from './config/settings';
export { type BackOffice, openBackOffice } from './operator/backOffice';
export { PLACE_READERS, type PlaceFormat } from './place/sources/imports';
export { type RunningServer, startServer } from './server';
