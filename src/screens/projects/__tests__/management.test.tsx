import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { StandIn } from '../../../../dev/server/standIn';
import {
  confirmAction,
  getProjectUrl,
  pressLabel,
  pressText,
  PROJECT_REFS,
  renderApp,
  typeText,
} from '../../../../test/renderApp';

function getWriteRequests(standIn: StandIn) {
  return standIn.requests.filter(({ method, body }) => method === 'POST' && !body.includes('"read_only":true'));
}

async function fillProjectForm(password = 'correct-horse-battery') {
  await pressLabel('Organization: Choose');
  await pressText('Northwind');
  await typeText('Name', 'checkout');
  await typeText('Database password', password);
  await screen.findByLabelText('Region: Europe');
}

describe('New project', () => {
  it('acceptance check 3: shows an inline error for an 8-character password and sends nothing', async () => {
    const app = await renderApp();
    await pressLabel('New project');
    await fillProjectForm('8charact');

    await pressLabel('Create project');

    expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
    expect(getWriteRequests(app.standIn)).toEqual([]);
  });

  it('lists the project as coming up until it is healthy', async () => {
    const app = await renderApp({
      url: '/new-project',
      arrange({ standIn }) {
        standIn.state.transitionMs = 60_000;
        standIn.getProject(PROJECT_REFS.analytics).status = 'ACTIVE_HEALTHY';
      },
    });
    await fillProjectForm();

    await pressLabel('Create project');
    await screen.findByText('Coming up');
    app.restart();
    await screen.findByText('Coming up');
    app.standIn.state.projects.at(-1)!.status = 'ACTIVE_HEALTHY';
    app.advanceClock(5000);

    await waitFor(() => expect(screen.getAllByText('Healthy').length).toBe(6));
  });

  it('does not send the creation again after its response was lost', async () => {
    const app = await renderApp({ url: '/new-project' });
    app.standIn.addFault({ path: '/v1/projects', method: 'POST', effect: 'drop_response' });
    await fillProjectForm();
    await pressLabel('Create project');
    await screen.findByText('This may have gone through');
    await waitFor(() => expect(screen.getByLabelText('Create project')).toBeEnabled());

    await pressLabel('Create project');

    expect(await screen.findByText('This organization already has a project with this name.')).toBeOnTheScreen();
    expect(getWriteRequests(app.standIn)).toHaveLength(1);
  });

  it("shows the platform's field error beside the field", async () => {
    const app = await renderApp({ url: '/new-project' });
    const effect = { status: 400, body: { message: 'db_pass: Password is too common' } };
    app.standIn.addFault({ path: '/v1/projects', method: 'POST', effect });
    await fillProjectForm();

    await pressLabel('Create project');

    expect(await screen.findByText('Password is too common')).toBeOnTheScreen();
    expect(screen.queryByText("Couldn't create the project")).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('acceptance check 10: shows the banner over the cached projects and disables writes', async () => {
    const app = await renderApp();
    await screen.findByText('storefront-prod');

    act(() => app.phone.connectivity.setConnected(false));

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('storefront-prod')).toBeOnTheScreen();
    expect(screen.getByLabelText('New project')).toBeDisabled();
  });

  it('disables writes after a cold start, and recovers on reconnect without sending one', async () => {
    const app = await renderApp({
      url: getProjectUrl('overview'),
      arrange: ({ phone }) => phone.connectivity.setConnected(false),
    });
    await screen.findByText('Offline');
    expect(screen.getByLabelText('Restart')).toBeDisabled();
    await pressLabel('Restart');

    act(() => app.phone.connectivity.setConnected(true));

    await waitFor(() => expect(screen.getAllByText('Healthy').length).toBe(6));
    expect(screen.getByLabelText('Restart')).toBeEnabled();
    expect(getWriteRequests(app.standIn)).toEqual([]);
  });
});

describe('Overview', () => {
  it('shows the dead database of a healthy project while SQL hangs', async () => {
    await renderApp({
      url: getProjectUrl('overview'),
      arrange({ standIn }) {
        standIn.getProject(PROJECT_REFS.storefront).unhealthyServices.push('db');
        standIn.addFault({ path: '/database/query', effect: 'hang' });
      },
    });

    expect(await screen.findByText('Unhealthy')).toBeOnTheScreen();
    expect(screen.getByText('Degraded')).toBeOnTheScreen();
  });

  it.each(['Restart', 'Pause'])('sends %s only after the typed confirmation', async (command) => {
    const app = await renderApp({ url: getProjectUrl('overview') });
    await pressLabel(command);
    await screen.findByText(`${command} this project?`);
    expect(getWriteRequests(app.standIn)).toEqual([]);

    await confirmAction(`${command} project`);

    const path = `/v1/projects/${PROJECT_REFS.storefront}/${command.toLowerCase()}`;
    await waitFor(() => expect(getWriteRequests(app.standIn)).toMatchObject([{ path }]));
  });
});

describe('Settings and tokens', () => {
  it('returns to token setup when the last token is deleted above an open project', async () => {
    await renderApp({ url: getProjectUrl('overview') });
    await screen.findByText('Services');
    act(() => router.navigate('/tokens'));
    await pressText('Work');

    await pressText('Delete');
    await confirmAction('Delete token');

    expect(await screen.findByLabelText('Personal access token')).toBeOnTheScreen();
  });

  it('passes the chosen appearance to native UI', async () => {
    const app = await renderApp({ url: '/settings' });
    await pressText('Appearance');

    await pressText('Light');

    expect(app.phone.appearance.setColorScheme).toHaveBeenLastCalledWith('light');
  });

  it('restores a subscription that was bought on another phone', async () => {
    const app = await renderApp({ url: '/settings' });
    await screen.findByText('Not active');
    await app.phone.billing.setIsPro(true);

    await pressText('Restore purchases');

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });
});
