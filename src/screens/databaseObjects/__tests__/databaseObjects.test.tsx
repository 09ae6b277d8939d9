import { screen } from '@testing-library/react-native';

import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp, typeText } from '../../../../test/renderApp';
import { setPreference } from '../../../state/preferences';

type App = Awaited<ReturnType<typeof renderApp>>;

function getWrittenSql({ standIn }: App) {
  const bodies = standIn.requests.filter(({ path }) => path.endsWith('/query')).map(({ body }) => JSON.parse(body));
  return bodies.filter((body) => !body.read_only).map((body) => body.query);
}

describe('functions', () => {
  it('ask before a drop even when confirmations are switched off', async () => {
    const app = await renderApp({ url: getProjectUrl('functions') });
    await pressText('search_products');
    await setPreference(app.services, 'confirmDestructive', false);

    await pressLabel('Drop');

    expect(await screen.findByText('Drop this function?')).toBeOnTheScreen();
    expect(getWrittenSql(app)).toEqual([]);
  });

  it('are created by exactly the statement in the preview', async () => {
    const app = await renderApp({ url: getProjectUrl('functions') });
    await pressLabel('New function');
    await pressText('SQL function');
    await typeText('Name', ' greet ');
    await screen.findByText(/create function "public"."greet"/);
    app.standIn.addFault({ path: '/query', bodyIncludes: 'create function', effect: 'forbidden' });

    await pressLabel('Create function');

    await screen.findByText("Couldn't create");
    expect(screen.getByText(getWrittenSql(app)[0])).toBeOnTheScreen();
  });

  it('send nothing when the arguments hold a second statement', async () => {
    const app = await renderApp({ url: getProjectUrl('functions/new?schemaName=public&templateId=sql') });
    await typeText('Arguments', 'a int; drop table orders');

    await pressLabel('Create function');

    expect(await screen.findByText('Check the marked fields.')).toBeOnTheScreen();
    expect(getWrittenSql(app)).toEqual([]);
  });

  it('ask before system back discards an edit', async () => {
    const app = await renderApp({ url: getProjectUrl('functions') });
    await pressText('current_customer_id');
    await pressLabel('Edit');
    await typeText('Body', 'select 7::int8');
    await screen.findByText(/CREATE OR REPLACE[^]*select 7::int8/);

    app.pressSystemBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it("keep the edited body and another client's change when saved again after a conflict", async () => {
    const app = await renderApp({ url: getProjectUrl('functions') });
    await pressText('current_customer_id');
    await pressLabel('Edit');
    await typeText('Body', 'select 7::int8');
    await app.executeSql('alter function current_customer_id security invoker');
    await pressLabel('Save changes');
    await screen.findByText(/Someone changed this function/);

    await pressLabel('Save changes');

    await screen.findByText('Full definition');
    const rows = await app.executeSql(`select prosrc, prosecdef from pg_proc where proname = 'current_customer_id'`);
    expect(rows).toEqual([{ prosrc: 'select 7::int8', prosecdef: false }]);
  });
});

describe('triggers', () => {
  it('say that the ALWAYS mode is lost before they are disabled', async () => {
    await renderApp({
      url: getProjectUrl('triggers'),
      arrange: ({ standIn }) =>
        standIn.executeSql(PROJECT_REFS.storefront, 'alter table carts enable always trigger carts_set_updated_at'),
    });
    await pressText('carts_set_updated_at');

    await pressLabel('Disable');

    expect(await screen.findByText(/forgets its mode, so choose Always/)).toBeOnTheScreen();
  });

  it('cannot be disabled on a table that the platform owns', async () => {
    await renderApp({ url: getProjectUrl('triggers?schemaName=auth') });

    await pressText('on_auth_user_created');

    expect(await screen.findByLabelText('Disable')).toBeDisabled();
    expect(screen.getByLabelText('Drop')).toBeEnabled();
  });
});
