import { screen } from '@testing-library/react-native';

import { confirmAction, getProjectUrl, pressLabel, pressText, PROJECT_REFS, typeText } from '../../../test/renderApp';
import type { WriteCase } from './writeCase';

const TRANSITION_TEXT = 'This can take a few minutes. The status updates by itself.';

/** Keeps a project in its transitional status until the test ends. */
const holdTransitions: WriteCase['arrange'] = ({ standIn }) => (standIn.state.transitionMs = 600_000);

function countStatus(projectRef: string, status: string): WriteCase['countEffects'] {
  return ({ standIn }) => Number(standIn.getProject(projectRef).status === status);
}

export const PROJECT_CASES: WriteCase[] = [
  {
    name: 'a new project',
    url: '/new-project',
    request: { method: 'POST', path: /\/v1\/projects$/ },
    async submit() {
      await pressLabel('Organization: Choose');
      await pressText('Northwind');
      await typeText('Name', 'checkout');
      await typeText('Database password', 'correct-horse-battery');
      await screen.findByLabelText('Region: Europe');
      await pressLabel('Create project');
    },
    countEffects: ({ standIn }) => standIn.state.projects.filter(({ name }) => name === 'checkout').length,
    typedText: 'correct-horse-battery',
  },
  {
    name: 'a pause',
    url: getProjectUrl('overview'),
    arrange: holdTransitions,
    request: { path: '/pause' },
    async submit() {
      await pressLabel('Pause');
      await confirmAction('Pause project');
    },
    countEffects: countStatus(PROJECT_REFS.storefront, 'PAUSING'),
    evidenceText: TRANSITION_TEXT,
  },
  {
    name: 'a restart',
    url: getProjectUrl('overview'),
    arrange: holdTransitions,
    request: { path: '/restart' },
    async submit() {
      await pressLabel('Restart');
      await confirmAction('Restart project');
    },
    countEffects: countStatus(PROJECT_REFS.storefront, 'RESTARTING'),
    evidenceText: TRANSITION_TEXT,
  },
  {
    name: 'a resume',
    url: getProjectUrl('overview'),
    arrange(context) {
      holdTransitions(context);
      context.standIn.getProject(PROJECT_REFS.storefront).status = 'INACTIVE';
    },
    request: { path: '/restore' },
    submit: () => pressLabel('Resume project'),
    countEffects: countStatus(PROJECT_REFS.storefront, 'RESTORING'),
    evidenceText: TRANSITION_TEXT,
  },
];
