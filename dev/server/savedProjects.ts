import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createProjectKeys } from './projectKeys';
import type { PlatformState, Project } from './state';

const FILE_PATH = path.join(__dirname, '..', '.stand-in', 'projects.json');

/** Keeps created projects and changed statuses for the next run. Keys are left out because they follow the token. */
export function saveProjects(state: PlatformState): void {
  mkdirSync(path.dirname(FILE_PATH), { recursive: true });
  writeFileSync(FILE_PATH, JSON.stringify(state.projects.map((project) => ({ ...project, keys: undefined }))));
}

export function restoreProjects(state: PlatformState): void {
  if (!existsSync(FILE_PATH)) return;
  const savedProjects = JSON.parse(readFileSync(FILE_PATH, 'utf8')) as Omit<Project, 'keys'>[];
  state.projects = savedProjects.map((savedProject) => {
    const seedProject = state.projects.find(({ ref }) => ref === savedProject.ref);
    return { ...savedProject, keys: seedProject?.keys ?? createProjectKeys(savedProject.ref, state.keySecret) };
  });
}

export function deleteSavedProjects(): void {
  rmSync(FILE_PATH, { force: true });
}
