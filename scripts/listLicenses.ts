// Writes the licences that the About screen shows. Run it after changing a runtime dependency.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import packageJson from '../package.json';

interface LicenseEntry {
  readonly name: string;
  readonly license: string;
  readonly text: string;
}

interface PackageManifest {
  readonly license: string;
  readonly author?: string;
  readonly homepage?: string;
}

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/config/licenses.json');

/** LGPL-3.0 section 4(b) requires a copy of both licences, and the package contains neither. */
const LGPL_FILE_NAMES = ['LGPL-3.0.txt', 'GPL-3.0.txt'];

/** Joins hard-wrapped lines, so that each paragraph wraps to the width of the screen. */
function readLicenseText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8')
    .replace(/^[-=]{4,}\r?$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

function readPackageLicense(name: string): LicenseEntry {
  const directory = path.join(MODULES_DIRECTORY, name);
  const { license, author, homepage }: PackageManifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const notice = fileName
    ? readLicenseText(directory, fileName)
    : formatNotice(author ?? `the authors of ${name}`, license, homepage);
  const appendices = license.startsWith('LGPL-3.0')
    ? LGPL_FILE_NAMES.map((appendix) => readLicenseText(__dirname, 'licenses', appendix))
    : [];
  return { name, license, text: [notice, ...appendices].join('\n\n') };
}

function readFontLicense(name: string, packageName: string): LicenseEntry {
  const text = readLicenseText(MODULES_DIRECTORY, packageName, 'LICENSE_FONT');
  return { name, license: 'OFL-1.1', text };
}

/** For a work that is distributed without a licence file. */
function formatNotice(author: string, license: string, homepage = ''): string {
  const terms = readLicenseText(__dirname, 'licenses', `${license}.txt`);
  return `Copyright (c) ${author}\n${homepage}\n\n${terms}`;
}

const entries: LicenseEntry[] = [
  readFontLicense('BIZ UDGothic', '@expo-google-fonts/biz-udgothic'),
  {
    name: 'Ionicons',
    license: 'MIT',
    text: formatNotice('Ionic', 'MIT', 'https://github.com/ionic-team/ionicons'),
  },
  readFontLicense('Lexend', '@expo-google-fonts/lexend'),
  ...Object.keys(packageJson.dependencies).map(readPackageLicense),
];
writeFileSync(OUTPUT_PATH, `${JSON.stringify(entries, null, 2)}\n`);
console.log(`Wrote ${entries.length} licences to ${path.relative(ROOT_DIRECTORY, OUTPUT_PATH)}`);
