export { MapLine as CasedLine } from './MapLine';
