import { XMLParser } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';

const SHOULD_VALIDATE_XML = true;

export function resolveProjectPath(relativePath) {
  return path.resolve(__dirname, '../../..', relativePath);
}

export function readProjectFile(relativePath) {
  return fs.readFileSync(resolveProjectPath(relativePath), 'utf8');
}

export function listFontFileNames(directory = 'src/assets/fonts') {
  return fs
    .readdirSync(resolveProjectPath(directory))
    .filter(name => name.endsWith('.ttf'));
}

/** Attributes become properties without their prefix; elements become arrays. */
export function readAndroidXml(relativePath) {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    removeNSPrefix: true,
    isArray: (name, nodePath, isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(readProjectFile(relativePath), SHOULD_VALIDATE_XML);
}

function convertPlistNode(node) {
  const [[type, children]] = Object.entries(node);
  switch (type) {
    case 'dict': {
      const dictionary = {};
      for (let index = 0; index < children.length; index += 2) {
        dictionary[convertPlistNode(children[index])] = convertPlistNode(
          children[index + 1],
        );
      }
      return dictionary;
    }
    case 'array':
      return children.map(convertPlistNode);
    case 'true':
    case 'false':
      return type === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

export function readPlist(relativePath) {
  const parser = new XMLParser({
    ignoreDeclaration: true,
    parseTagValue: false,
    preserveOrder: true,
  });
  const [{ plist }] = parser.parse(
    readProjectFile(relativePath),
    SHOULD_VALIDATE_XML,
  );
  return convertPlistNode(plist[0]);
}
