export * from './figures';
export { GroundHeights } from './GroundHeights';
export * from './hazards';
export * from './pathLeg';
export * from './stops';
export * from './timeEstimate';
