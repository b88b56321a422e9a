export * from './figures';
export { GroundHeights } from './GroundHeights';
export * from './hazards';
export * from './pathLeg';
export * from './plan';
export * from './positionAtDistance';
export * from './routeCard';
export * from './stops';
export * from './timeEstimate';
