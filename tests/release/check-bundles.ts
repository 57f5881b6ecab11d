// Run by `npm run build`. A source map lists every file of its bundle, so it shows what ships.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const EXCLUDED_DIRECTORY_PATTERN = /^(dev|tests|bench)\//;

function findHermesSourceMap(platform: string): string {
  const directory = `mobile/dist/_expo/static/js/${platform}`;
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc.map'));
  assert(fileName, `${directory} holds no Hermes source map`);
  return path.join(directory, fileName);
}

/** `sourceRoot` is the directory that the map's paths start from, relative to the repository. */
function checkBundle(sourceMapPath: string, sourceRoot: string, entryPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map((source) => path.posix.join(sourceRoot, source));
  const excludedPaths = sourcePaths.filter((sourcePath) => EXCLUDED_DIRECTORY_PATTERN.test(sourcePath));

  // Without this, a change in the bundler's path format would make the next assertion pass for any bundle.
  assert(sourcePaths.includes(entryPath), `${sourceMapPath} does not list ${entryPath}`);
  assert(excludedPaths.length === 0, `${sourceMapPath} lists ${excludedPaths.join(', ')}`);
  console.log(`${path.dirname(sourceMapPath)}: ${sources.length} modules, none from dev/, tests/ or bench/`);
}

checkBundle('functions/dist/index.js.map', 'functions/dist', 'functions/src/index.ts');
checkBundle(findHermesSourceMap('ios'), '.', 'mobile/index.ts');
checkBundle(findHermesSourceMap('android'), '.', 'mobile/index.ts');
