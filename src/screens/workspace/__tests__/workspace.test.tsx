import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp } from '../../../../test/renderApp';

const url = getProjectUrl('database');

describe('the workspace', () => {
  it('caches the project keys in the secure store when it opens', async () => {
    const { phone } = await renderApp({ url });

    await waitFor(() => expect([...phone.secureStore.items.values()].join()).toContain('sb_secret_'));
  });

  it('opens for a token that may not read keys', async () => {
    await renderApp({ url, arrange: ({ standIn }) => standIn.addFault({ path: '/api-keys', effect: 'forbidden' }) });

    expect(await screen.findByText('customers')).toBeOnTheScreen();
  });

  it('switches to another project from the header', async () => {
    await renderApp({ url });

    await pressLabel(/^Project menu/);
    await pressText('sandbox');

    expect(await screen.findByText('No tables yet')).toBeOnTheScreen();
  });

  it('opens a link to another project in that project', async () => {
    await renderApp({ url });
    await screen.findByText('customers');

    act(() => router.navigate(getProjectUrl('policies', PROJECT_REFS.recipeBox)));

    await screen.findByLabelText('Search policies');
    expect(screen.getByText('recipe-box')).toBeOnTheScreen();
  });

  it('leads from a link with a missing parameter back to Projects', async () => {
    await renderApp({ url: getProjectUrl('table/rows') });
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);

    await pressLabel('Go to projects');

    expect(await screen.findByLabelText('Search projects')).toBeOnTheScreen();
  });

  it('resumes a paused project', async () => {
    const { standIn } = await renderApp({ url: getProjectUrl('database', PROJECT_REFS.habitTracker) });

    await pressLabel('Resume project');

    await waitFor(() => expect(screen.queryByText('habit-tracker is paused')).not.toBeOnTheScreen());
    expect(standIn.requests.filter(({ path }) => path.endsWith('/restore'))).toHaveLength(1);
  });

  it('says so when a link names a project that the token cannot see', async () => {
    await renderApp({ url: getProjectUrl('database', 'unknown') });

    expect(await screen.findByText('Project not found')).toBeOnTheScreen();
  });

  it('loads by itself when a rate limit has counted down', async () => {
    const app = await renderApp({
      url,
      arrange: ({ standIn }) => standIn.addFault({ path: '/database/query', effect: 'rate_limited' }),
    });
    await screen.findByText(/Rate limited, retry in \d+ s/);
    app.standIn.clearFaults();

    app.advanceClock(61_000);

    expect(await screen.findByText('customers')).toBeOnTheScreen();
  });

  it('loads by itself when the phone reconnects', async () => {
    const { phone } = await renderApp({ url, arrange: ({ phone }) => phone.connectivity.setConnected(false) });
    await screen.findByText('Not available offline');

    phone.connectivity.setConnected(true);

    expect(await screen.findByText('customers')).toBeOnTheScreen();
  });
});
