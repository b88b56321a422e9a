export type { GooglePlaySettings, Settings } from './config/settings';
export { type OperatorContext, openOperatorContext } from './operator/context';
export { PLACE_READERS, type PlaceFormat } from './place/sources/imports';
export { type RunningServer, startServer } from './server';
