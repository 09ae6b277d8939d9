import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp, typeText } from '../../../../test/renderApp';
import { getQueryClient } from '../../../state/queryClient';

type App = Awaited<ReturnType<typeof renderApp>>;

async function openPage(title: string) {
  const app = await renderApp({ url: getProjectUrl('providers') });
  await pressText(title);
  await screen.findByLabelText('Save');
  return app;
}

function getPatchBodies({ standIn }: App) {
  return standIn.requests.filter(({ method }) => method === 'PATCH').map(({ body }) => JSON.parse(body));
}

describe('a provider form', () => {
  it('shows that a secret is set and keeps its digest out of the cache', async () => {
    const { services } = await openPage('GitHub');

    const cachedData = getQueryClient(services).getQueriesData({});
    expect(screen.getByText('Set')).toBeOnTheScreen();
    expect(JSON.stringify(cachedData)).not.toMatch(/[\da-f]{64}/);
  });

  it('sends only the edited field after another client changed a different one', async () => {
    const app = await openPage('GitHub');
    await typeText('Client secret', 'rotated');
    await fetch(`${app.standIn.url}/v1/projects/${PROJECT_REFS.storefront}/config/auth`, {
      method: 'PATCH',
      headers: { Authorization: `Bearer ${app.standIn.token}` },
      body: JSON.stringify({ external_github_client_id: 'changed-elsewhere' }),
    });
    await getQueryClient(app.services).invalidateQueries();
    await screen.findByDisplayValue('changed-elsewhere');

    await pressLabel('Save 1 change');

    await screen.findByText('Enabled · 3');
    expect(getPatchBodies(app).at(-1)).toEqual({ external_github_secret: 'rotated' });
  });

  it('takes a client ID on a keyboard without smart punctuation', async () => {
    await openPage('GitHub');

    expect(screen.getByLabelText('Client ID')).toHaveProp(
      'keyboardType',
      Platform.OS === 'ios' ? 'ascii-capable' : 'default',
    );
  });

  it('keeps what was typed when the save is refused', async () => {
    const { standIn } = await openPage('GitHub');
    standIn.addFault({ path: '/config/auth', method: 'PATCH', effect: 'forbidden' });
    await typeText('Client ID', 'typed');

    await pressLabel('Save 1 change');

    expect(await screen.findByText('Token lacks permission')).toBeOnTheScreen();
    expect(screen.getByLabelText('Client ID')).toHaveDisplayValue('typed');
  });

  it('asks before system back discards an edit', async () => {
    const app = await openPage('Email');
    fireEvent(screen.getByLabelText('Confirm email'), 'valueChange', false);
    await screen.findByLabelText('Save 1 change');

    app.pressSystemBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
