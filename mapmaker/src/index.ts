export * from './package/writePackage';
