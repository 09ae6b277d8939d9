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

const getTableUrl = (path: string, tableName: string, schemaName = 'public') =>
  getProjectUrl(`policies/${path}?schemaName=${schemaName}&tableName=${tableName}`);
const getStatements = (app) => app.standIn.requests.map(({ body }) => body).join('\n');

describe('policies', () => {
  it('warns about an exposed table with row level security off', async () => {
    await renderApp({ url: getTableUrl('table', 'coupons') });

    expect(await screen.findByText('This table is exposed')).toBeOnTheScreen();
  });

  it('warns about row level security with no policy', async () => {
    await renderApp({ url: getTableUrl('table', 'warehouses') });

    expect(await screen.findByText('No policy allows access')).toBeOnTheScreen();
  });

  it('turns row level security off after the typed confirmation', async () => {
    const app = await renderApp({ url: getTableUrl('table', 'orders') });

    fireEvent(await screen.findByLabelText('Row level security'), 'valueChange', false);
    await confirmAction('Turn off');

    await screen.findByText('This table is exposed');
    expect(await app.executeSql("select relrowsecurity from pg_class where relname = 'orders'")).toEqual([
      { relrowsecurity: false },
    ]);
  });

  it('refuses more than one expression in the form and sends nothing', async () => {
    const app = await renderApp({ url: getTableUrl('edit', 'coupons') });

    await typeText('Name', 'p');
    await typeText('USING', 'true); drop table t; --');
    await pressLabel('Create policy');

    await screen.findByText(/Write one expression/);
    expect(getStatements(app)).not.toContain('drop table');
  });

  it('offers only the expressions that the command allows', async () => {
    await renderApp({ url: getTableUrl('edit', 'coupons') });

    await pressLabel('Command: SELECT');
    await pressText('INSERT');

    await screen.findByLabelText('WITH CHECK');
    expect(screen.queryByLabelText('USING')).not.toBeOnTheScreen();
  });

  it("does not revert another client's change by replacing a policy", async () => {
    const app = await renderApp({ url: `${getTableUrl('edit', 'reviews')}&policyName=Anyone%20reads%20reviews` });
    await pressText('Restrictive');
    await app.executeSql('alter policy "Anyone reads reviews" on reviews using (false)');

    await pressLabel('Save policy');
    await confirmAction('Replace policy');

    await screen.findByText(/Someone changed this policy/);
    expect(getStatements(app)).not.toContain('drop policy');
  });

  it('asks before system back discards a typed policy', async () => {
    const app = await renderApp({ url: getTableUrl('edit', 'coupons') });
    await typeText('Name', 'p');
    await screen.findByDisplayValue('p');

    app.pressSystemBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('opens a table whose name holds percent escapes and reserved characters', async () => {
    const tableName = 'a%20b+c & d?#/';
    await renderApp({
      url: getProjectUrl('policies'),
      arrange: ({ standIn }) => standIn.executeSql(PROJECT_REFS.storefront, `create table "${tableName}" ()`),
    });

    await pressText(tableName);

    expect(await screen.findByText('No policies yet')).toBeOnTheScreen();
  });

  it('explains a missing grant when testing access', async () => {
    await renderApp({ url: getTableUrl('access', 'audit_log') });

    expect(await screen.findByText('The anon role lacks a grant that this read needs.')).toBeOnTheScreen();
  });
});

describe('roles', () => {
  it('opens the Paywall for a free user', async () => {
    await renderApp({ url: getProjectUrl('roles') });

    expect(await screen.findByLabelText('Subscribe')).toBeOnTheScreen();
  });

  it('does not edit a managed role, even by a deep link', async () => {
    await renderApp({ url: getProjectUrl('roles/edit?roleName=anon'), isPro: true });

    expect(await screen.findByText('This role cannot be edited or dropped.')).toBeOnTheScreen();
  });

  it('revokes from all tables a privilege that only some of them have', async () => {
    await renderApp({ url: getProjectUrl('roles/grant?roleName=anon'), isPro: true });
    await waitFor(() => expect(screen.getByLabelText('Table: Choose')).toBeEnabled());
    await pressLabel('Table: Choose');
    await pressText('All tables');
    await screen.findByText('Granted on only some');

    fireEvent.press(screen.getAllByText('SELECT')[1]);

    expect(await screen.findByText(/^revoke select\s+on all tables in schema "public"/)).toBeOnTheScreen();
  });

  it('neither previews nor sends a password', async () => {
    const app = await renderApp({
      url: getProjectUrl('roles/edit'),
      isPro: true,
      arrange: ({ standIn }) =>
        standIn.addFault({ path: '/database/query', bodyIncludes: 'create role', effect: 'forbidden' }),
    });

    await typeText('Name', 'reporting');
    await typeText('Password', 'correct horse battery');
    await screen.findByText(/create role "reporting" password '\*{8}'/);
    await pressLabel('Create role');

    await waitFor(() => expect(getStatements(app)).toContain('SCRAM-SHA-256$4096:'));
    expect(getStatements(app)).not.toContain('correct horse');
  });
});
