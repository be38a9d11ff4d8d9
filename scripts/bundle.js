// Builds both release bundles into build/ and checks what went into them.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const ROOT = path.join(import.meta.dirname, '..');
const FORBIDDEN_DIRECTORIES = ['dev', 'test', 'bench', 'server'];

const HERMESC = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const { resolve } = createRequire(import.meta.url);

const resolvePackageFile = (name, ...file) =>
  path.join(path.dirname(resolve(`${name}/package.json`)), ...file);

const runProgram = (program, args) =>
  execFileSync(program, args, { cwd: ROOT, stdio: 'inherit' });

const formatFileSize = file => `${(statSync(file).size / 1e6).toFixed(1)} MB`;

function buildBundle(platform) {
  const outputDirectory = path.join(ROOT, 'build', platform);
  const bundle = path.join(outputDirectory, 'index.bundle');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  runProgram(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  return bundle;
}

function findForbiddenSources(bundle) {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  return sources
    .map(source => path.relative(ROOT, source))
    .filter(source =>
      FORBIDDEN_DIRECTORIES.includes(source.split(path.sep)[0]),
    );
}

function compileBytecode(bundle) {
  const bytecode = `${bundle}.hbc`;
  const hermesc = resolvePackageFile('hermes-compiler', 'hermesc', HERMESC);
  runProgram(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  return bytecode;
}

for (const platform of ['android', 'ios']) {
  const bundle = buildBundle(platform);

  const forbiddenSources = findForbiddenSources(bundle);
  if (forbiddenSources.length > 0) {
    console.error(
      `The ${platform} bundle must not hold:\n${forbiddenSources.join('\n')}`,
    );
    process.exit(1);
  }

  const bytecode = HERMESC
    ? `${formatFileSize(compileBytecode(bundle))} of Hermes bytecode`
    : 'not compiled, as Hermes ships no compiler for this system';
  console.log(
    `${platform}: ${formatFileSize(bundle)} of JavaScript, ${bytecode}`,
  );
}
