import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');

export const LICENSES_PATH = path.join(ROOT_DIRECTORY, 'src/screens/settings/licenses.generated.json');

interface PackageLicense {
  name: string;
  license: string;
  /** Empty when the package ships no license file. Hermes stores a paragraph that several licenses share only once. */
  paragraphs: string[];
}

function readManifest(directory: string): { license: string; dependencies: Record<string, string> } {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Drops horizontal rules and joins hard-wrapped lines, so that the text wraps at a phone's width. */
function unwrapParagraphs(text: string): string[] {
  const paragraphs = text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' '));
}

function readPackageLicense(name: string): PackageLicense {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const paragraphs = readdirSync(directory)
    .filter((fileName) => /licen[cs]e/i.test(fileName))
    .sort()
    .flatMap((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  return { name, license: readManifest(directory).license, paragraphs };
}

/** The licenses of the installed `dependencies` of package.json. */
export function readPackageLicenses(): PackageLicense[] {
  return Object.keys(readManifest(ROOT_DIRECTORY).dependencies).sort().map(readPackageLicense);
}
