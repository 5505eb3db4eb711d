// These checks need no Xcode or Android SDK. They find syntax and linking errors, not type errors.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const MODULES_DIRECTORY = join(PROJECT_DIRECTORY, 'modules');

registerDynamicLanguage({ kotlin, swift });

function listModuleFiles(suffix: string): string[] {
  return readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith(suffix),
  );
}

const readModuleFile = (path: string) => readFileSync(join(MODULES_DIRECTORY, path), 'utf8');

/** The parser recovers from an error with an ERROR node, or with an empty node in place of a missing token. */
function findErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

function resolveAutolinking(platform: 'apple' | 'android'): string {
  const args = [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'];
  return execFileSync(process.execPath, args, { cwd: PROJECT_DIRECTORY, encoding: 'utf8' });
}

describe.each([
  ['swift', '.swift'],
  ['kotlin', '.kt'],
])('%s syntax', (language, extension) => {
  test.each(listModuleFiles(extension))('%s parses', (path) => {
    expect(findErrorLines(parse(language, readModuleFile(path)).root())).toEqual([]);
  });

  test('an unclosed brace is reported', () => {
    expect(findErrorLines(parse(language, 'class Example {').root())).toEqual([1]);
  });
});

describe('autolinking', () => {
  test.each(listModuleFiles('Module.swift'))('registers the class in %s', (path) => {
    expect(resolveAutolinking('apple')).toContain(`"class":"${basename(path, '.swift')}"`);
  });

  test.each(listModuleFiles('Module.kt'))('registers the class in %s', (path) => {
    const [, packageName] = /^package (\S+)/m.exec(readModuleFile(path))!;

    expect(resolveAutolinking('android')).toContain(`"classifier":"${packageName}.${basename(path, '.kt')}"`);
  });
});
