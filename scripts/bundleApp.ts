import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { findForbiddenModules } from './forbiddenModules';

const OUTPUT_DIRECTORY = 'build/bundle';
// These bundles only verify the build. Gradle and Xcode create the ones that ship.
const SERVER_URL = 'https://doseline.invalid';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runReactNative(command: string, options: Record<string, string>): void {
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  execFileSync(process.execPath, ['node_modules/react-native/cli.js', command, ...flags], {
    env: { ...process.env, DOSELINE_SERVER_URL: SERVER_URL },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function verifyBundle(bundlePath: string, sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenModules = findForbiddenModules(sources, process.cwd());
  if (forbiddenModules.length > 0) {
    throw new Error(`${bundlePath} contains forbidden modules:\n${forbiddenModules.join('\n')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(SERVER_URL)) {
    throw new Error(`${bundlePath} does not contain DOSELINE_SERVER_URL "${SERVER_URL}"`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`hermesc has no build for platform "${process.platform}"`);
  execFileSync(
    path.resolve('node_modules/hermes-compiler/hermesc', hermescPath),
    ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
}

function bundlePlatform(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(directory, 'index.hbc');
  mkdirSync(directory, { recursive: true });

  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': directory,
  });
  verifyBundle(bundlePath, sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  console.log(`${bytecodePath}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB`);
}

try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  runReactNative('codegen', { platform: 'all', outputPath: `${OUTPUT_DIRECTORY}/codegen` });
  bundlePlatform('android');
  bundlePlatform('ios');
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
