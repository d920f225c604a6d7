// Checks the iOS and Android projects without their SDKs. It cannot detect a wrong platform call.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XcodeProject } from '@bacons/xcode';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

const XML_PATTERN = /\.(xml|plist|entitlements|xcprivacy|xcscheme|storyboard)$/;
const APPLE_SOURCE_PATTERN = /\.(swift|mm)$/;
const PACKAGE_ONLY_PATTERN = /\/Package\.swift$|\/Tests\//;

const readText = path => readFileSync(path, 'utf8');

function runCommand(command, ...commandArguments) {
  return execFileSync(command, commandArguments, { encoding: 'utf8' });
}

function listNativeFiles() {
  const options = ['--cached', '--others', '--exclude-standard'];
  return runCommand('git', 'ls-files', ...options, 'ios', 'android')
    .split('\n')
    .filter(existsSync);
}

/** Throws when a module spec uses a type that codegen does not support. */
function runCodegen() {
  runCommand(
    process.execPath,
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    '--targetPlatform=all',
    '--outputPath=build/codegen',
  );
}

function findSyntaxErrors(language, path) {
  return parse(language, readText(path))
    .root()
    .findAll({ rule: { kind: 'ERROR' } })
    .map(node => `${path}:${node.range().start.line + 1}: syntax error`);
}

function findXmlErrors(path) {
  const { err } = XMLValidator.validate(readText(path));
  return err ? [`${path}:${err.line}: ${err.msg}`] : [];
}

function findTargetErrors(sourcePaths) {
  const project = XcodeProject.open('ios/Milecast.xcodeproj/project.pbxproj');
  const compiledPaths = project.rootObject.props.targets
    .flatMap(target => target.getSourcesBuildPhase().props.files)
    .map(file => `ios/${file.props.fileRef.getFullPath()}`);
  return [
    ...sourcePaths
      .filter(path => !compiledPaths.includes(path))
      .map(path => `${path}: belongs to no Xcode target`),
    ...compiledPaths
      .filter(path => !sourcePaths.includes(path))
      .map(path => `${path}: belongs to an Xcode target but does not exist`),
  ];
}

function readPlistWithoutScenes(path) {
  const nodes = new XMLParser({ preserveOrder: true })
    .parse(readText(path))
    .find(node => node.plist).plist[0].dict;
  const entries = nodes
    .map((node, index) => [node.key?.[0]['#text'], nodes[index + 1]])
    .filter(([key]) => key && key !== 'UIApplicationSceneManifest');
  return Object.fromEntries(entries);
}

function findCarPlayPlistErrors() {
  const paths = ['ios/Milecast/Info.plist', 'ios/Milecast/Info-CarPlay.plist'];
  return isDeepStrictEqual(...paths.map(readPlistWithoutScenes))
    ? []
    : [`${paths.join(' and ')} differ outside UIApplicationSceneManifest`];
}

registerDynamicLanguage({ kotlin, swift });
runCodegen();

const nativePaths = listNativeFiles();
const selectPaths = pattern => nativePaths.filter(path => pattern.test(path));
const errors = [
  ...selectPaths(/\.swift$/).flatMap(path => findSyntaxErrors('swift', path)),
  ...selectPaths(/\.kts?$/).flatMap(path => findSyntaxErrors('kotlin', path)),
  ...selectPaths(XML_PATTERN).flatMap(findXmlErrors),
  ...findTargetErrors(
    selectPaths(APPLE_SOURCE_PATTERN).filter(
      path => !PACKAGE_ONLY_PATTERN.test(path),
    ),
  ),
  ...findCarPlayPlistErrors(),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exit(1);
}
console.log('The iOS and Android projects passed the native checks.');
