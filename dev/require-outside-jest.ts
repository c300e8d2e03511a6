/**
 * Node's own require, for packages that Jest's module registry gets wrong: it cannot load an ES module, and in screen
 * tests it resolves the React Native or browser build.
 */
export const requireOutsideJest = process.getBuiltinModule('node:module').createRequire(__filename);
