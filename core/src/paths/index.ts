export { COST_PER_M, linkCosts, NO_WAY } from './costs';
export * from './findPath';
export { PATH_REACH_M } from './legEnds';
export * from './PathCell';
export { PathNetwork } from './PathNetwork';
export { isOnCellBorder, pathsFile, readPathCell } from './pathsFile';
export * from './writePathCell';
