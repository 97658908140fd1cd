import { parseName } from '../../lib/parseName';

export function renameProject(draft, { name }) {
  draft.info.name = parseName(name);
}

/** dueAt is a UTC instant, or null. */
export function setProjectDueAt(draft, { dueAt }) {
  draft.info.dueAt = dueAt;
}

export function deleteProject(draft) {
  draft.info.deletedAt = new Date().toISOString();
}

export function restoreProject(draft) {
  draft.info.deletedAt = null;
}
