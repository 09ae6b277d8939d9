import type { Href } from 'expo-router';

import { buildProjectRoute } from '../../navigation/routes';

export const objectRoutes = {
  routine: (projectRef: string, oid: number): Href =>
    buildProjectRoute(projectRef, 'functions/detail', { oid: String(oid) }),
  editRoutine: (projectRef: string, oid: number): Href =>
    buildProjectRoute(projectRef, 'functions/edit', { oid: String(oid) }),
  newRoutine: (projectRef: string, schemaName: string, templateId: string): Href =>
    buildProjectRoute(projectRef, 'functions/new', { schemaName, templateId }),
  newTrigger: (projectRef: string, schemaName: string, templateId: string): Href =>
    buildProjectRoute(projectRef, 'triggers/new', { schemaName, templateId }),
};
