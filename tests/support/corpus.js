import fs from 'node:fs';
import path from 'node:path';

const CORPUS_DIRECTORY = path.resolve(process.env.CORPUS_DIR ?? '../shared/corpus');

export const hasCorpus = fs.existsSync(CORPUS_DIRECTORY);

export function getPlanPath(fileName) {
  return path.join(CORPUS_DIRECTORY, 'plans', fileName);
}

export function getSchedulePath(fileName) {
  return path.join(CORPUS_DIRECTORY, 'schedules', fileName);
}

export function listPlanNames() {
  return fs.readdirSync(path.join(CORPUS_DIRECTORY, 'plans'));
}

export function readExpectedValues() {
  return JSON.parse(fs.readFileSync(path.join(CORPUS_DIRECTORY, 'expected.json'), 'utf8'));
}
