import path from 'node:path';

const FORBIDDEN_PATH_PATTERN = /^(dev|e2e|server)\/|(^|\/)node_modules\/react-native-web\//;

/** The entries of `modulePaths` that a phone bundle must not contain, relative to `projectRoot`. */
export function findForbiddenModules(modulePaths: string[], projectRoot: string): string[] {
  return modulePaths
    .map(modulePath => path.relative(projectRoot, modulePath).replaceAll(path.sep, '/'))
    .filter(relativePath => FORBIDDEN_PATH_PATTERN.test(relativePath));
}
