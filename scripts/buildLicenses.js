// Collects the license text of each production dependency, for the Licenses screen.

const fs = require('node:fs');
const path = require('node:path');
const { dependencies } = require('../package.json');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'assets/generated/licenses.json');
const LICENSE_FILE_PATTERN = /^(licen[sc]e|notice)/i;

/** License files are wrapped for a terminal, so each paragraph is joined into one line. */
function readParagraphs(filePath) {
  return fs
    .readFileSync(filePath, 'utf8')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

function readPackageLicense(name) {
  const directory = path.join(ROOT_DIRECTORY, 'node_modules', name);
  const { version, license = null } = require(path.join(directory, 'package.json'));
  const paragraphs = fs
    .readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) => readParagraphs(path.join(directory, fileName)));
  return { name, version, license, paragraphs };
}

fs.mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
fs.writeFileSync(OUTPUT_PATH, JSON.stringify(Object.keys(dependencies).map(readPackageLicense)));
