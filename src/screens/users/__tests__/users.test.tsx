import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  confirmAction,
  getProjectUrl,
  pressLabel,
  pressText,
  PROJECT_REFS,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { DAY_MS } from '../../../format/dates';

const url = getProjectUrl('auth');

type App = Awaited<ReturnType<typeof renderApp>>;

async function openUser(email: string, options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ url, ...options });
  await pressText(email);
  await screen.findByText('Last sign-in');
  return app;
}

function getAuthRequests({ standIn }: App) {
  return standIn.requests.filter(({ path }) => path.includes('/auth/v1/'));
}

describe('the user list', () => {
  it('acceptance check 12: clearing the search empties the field and restores the full list', async () => {
    await renderApp({ url });
    await screen.findByText('mara@example.com');
    await typeText('Search users', 'Tomas@');
    await screen.findByText('Users · 1');
    expect(screen.queryByText('mara@example.com')).not.toBeOnTheScreen();

    await pressLabel('Clear search');

    expect(screen.getByLabelText('Search users')).toHaveDisplayValue('');
    expect(await screen.findByText('mara@example.com')).toBeOnTheScreen();
  });

  it('loads for a token that may not read project keys', async () => {
    await renderApp({ url, arrange: ({ standIn }) => standIn.addFault({ path: '/api-keys', effect: 'forbidden' }) });

    expect(await screen.findByText('mara@example.com')).toBeOnTheScreen();
  });

  it('shows users while the count is still running', async () => {
    await renderApp({
      url,
      arrange: ({ standIn }) => standIn.addFault({ path: '/query', bodyIncludes: 'userCount', effect: 'hang' }),
    });

    expect(await screen.findByText('mara@example.com')).toBeOnTheScreen();
  });

  it('clears the chips too from the no-match state', async () => {
    await renderApp({ url });
    await pressText('Anonymous');
    await typeText('Search users', 'mara@');

    await pressLabel('Clear');

    expect(await screen.findByText('tomas@example.com')).toBeOnTheScreen();
  });
});

describe('a user', () => {
  it("is shown as banned although the phone's clock is past the end of the ban", async () => {
    await openUser('tomas@example.com', {
      async arrange({ standIn, phone }) {
        const sql = `update auth.users set banned_until = now() + interval '1 hour' where email = 'tomas@example.com'`;
        await standIn.executeSql(PROJECT_REFS.storefront, sql);
        phone.clock.shiftWallClock(2 * DAY_MS);
      },
    });

    expect(screen.getByText('Unban user')).toBeOnTheScreen();
  });

  it('is banned once after a double tap', async () => {
    const app = await openUser('tomas@example.com');
    await pressText('Ban user');
    await pressText('7 days');
    const button = await screen.findByLabelText('Ban for 7 days');

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Banned until');
    expect(getAuthRequests(app).map(({ body }) => body)).toEqual(['{"ban_duration":"168h"}']);
  });

  it('is not deleted when the confirmation is cancelled', async () => {
    const app = await openUser('tomas@example.com');
    await pressLabel('Delete user');

    await pressLabel('Cancel');

    await waitFor(() => expect(screen.getByLabelText('Delete user')).not.toBeBusy());
    expect(getAuthRequests(app)).toEqual([]);
  });

  it('leaves the list after being deleted', async () => {
    await openUser('tomas@example.com');
    await pressLabel('Delete user');

    await confirmAction('Delete for good');

    await screen.findByText('mara@example.com');
    await waitFor(() => expect(screen.queryByText('tomas@example.com')).not.toBeOnTheScreen());
  });

  it('cannot be changed while offline', async () => {
    const { phone } = await openUser('tomas@example.com');

    phone.connectivity.setConnected(false);

    await waitFor(() => expect(screen.getByLabelText('Delete user')).toBeDisabled());
    expect(screen.getByText('Ban user')).toBeDisabled();
  });
});

describe('adding a user', () => {
  it('sends nothing for an invalid address', async () => {
    const app = await renderApp({ url: getProjectUrl('new-user') });
    await typeText('Email', 'a@example.com, b@example.com');

    await pressLabel('Send invitation');

    expect(await screen.findByText('Enter one address, like name@example.com.')).toBeOnTheScreen();
    expect(getAuthRequests(app)).toEqual([]);
  });

  it('invites a trimmed, lower-case address and opens the new user', async () => {
    const { standIn } = await renderApp({ url: getProjectUrl('new-user') });
    await typeText('Email', ' Sam@Example.com ');

    await pressLabel('Send invitation');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
    expect(standIn.state.sentMails).toMatchObject([{ type: 'invite', email: 'sam@example.com' }]);
  });
});
