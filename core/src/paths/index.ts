export { linkCosts } from './costs';
export * from './findPath';
export * from './PathCell';
export { PathNetwork } from './PathNetwork';
export { isOnCellBorder, pathsFile, readPathCell } from './pathsFile';
export * from './writePathCell';
