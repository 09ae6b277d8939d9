import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  confirmAction,
  getProjectUrl,
  pressLabel,
  pressText,
  PROJECT_REFS,
  renderApp,
  typeText,
} from '../../../../test/renderApp';
import { getQueryClient } from '../../../state/queryClient';

type App = Awaited<ReturnType<typeof renderApp>>;

function getRowUrl(tableName: string, value: string, columnName = 'id') {
  const params = new URLSearchParams({
    schemaName: 'public',
    tableName,
    equals: JSON.stringify([[columnName, value]]),
  });
  return getProjectUrl(`table/row?${params}`);
}

const orderUrl = getRowUrl('orders', '3000');

async function readOrderNote(app: App) {
  return (await app.executeSql('select note from orders where id = 3000'))[0].note;
}

function getWriteRequests(app: App) {
  return app.standIn.requests.filter(({ path, body }) => path.endsWith('/query') && !JSON.parse(body).read_only);
}

async function saveNote(note: string) {
  await typeText('note', note);
  await pressLabel('Save 1 change');
}

describe('the row form', () => {
  it('acceptance check 4: an edited cell shows its new value after a refetch', async () => {
    const app = await renderApp({ url: getProjectUrl('table/rows?schemaName=public&tableName=orders') });
    await pressText('3000');

    await saveNote('Left with the neighbour');
    await screen.findByText('Saved');
    app.pressSystemBack();

    expect(await screen.findByText('Left with the neighbour')).toBeOnTheScreen();
    expect(await readOrderNote(app)).toBe('Left with the neighbour');
  });

  it('restores the previous value with Undo', async () => {
    const app = await renderApp({ url: orderUrl });
    await saveNote('Wrong order');

    await pressLabel('Undo');

    await screen.findByText('Change undone');
    await waitFor(() => expect(screen.getByLabelText('note')).toHaveDisplayValue(''));
    expect(await readOrderNote(app)).toBeNull();
  });

  it('shows both values of a conflict and saves the chosen one', async () => {
    const app = await renderApp({ url: orderUrl });
    await screen.findByLabelText('note');
    await app.executeSql(`update orders set note = 'Their note' where id = 3000`);
    await saveNote('My note');
    await screen.findByText('Their note');

    await pressText('My note');
    await pressLabel('Save my choice');

    await screen.findByText('note: Their note → My note');
    expect(await readOrderNote(app)).toBe('My note');
  });

  it('puts a constraint violation on its field and keeps the input', async () => {
    await renderApp({ url: orderUrl });

    await typeText('total', '-5');
    await pressLabel('Save 1 change');

    await screen.findByText('This must meet the rule total >= 0.');
    expect(screen.getByLabelText('total').props.value).toBe('-5');
  });

  it('sends nothing for input that is not valid', async () => {
    const app = await renderApp({ url: orderUrl });

    await typeText('total', '1,234');
    await pressLabel('Save 1 change');

    await screen.findByText(/The comma could mean two things/);
    expect(getWriteRequests(app)).toEqual([]);
  });

  it('withdraws an error once its field is corrected', async () => {
    await renderApp({ url: orderUrl });
    await typeText('total', '-5');
    await pressLabel('Save 1 change');
    await screen.findByText("Couldn't save. Check total.");

    await typeText('total', '5');

    await screen.findByText('Show SQL');
    expect(screen.queryByText(/must meet the rule/)).not.toBeOnTheScreen();
  });

  it('names only the fields that are still invalid', async () => {
    await renderApp({ url: orderUrl });
    await typeText('total', 'x');
    await typeText('placed_at', 'x');
    await pressLabel('Save 2 changes');
    await screen.findByText('Check total, placed_at.');

    await typeText('total', '5');

    expect(await screen.findByText('Check placed_at.')).toBeOnTheScreen();
  });

  it('does not take its own save for a conflict with what was typed meanwhile', async () => {
    const app = await renderApp({ url: orderUrl });
    await screen.findByText('Mara Lindqvist');
    app.standIn.addFault({ path: '/database/query', count: 1, effect: { delayMs: 300 } });
    await saveNote('First');
    await waitFor(() => expect(getWriteRequests(app)).toHaveLength(1));
    await typeText('note', 'Second');
    await waitFor(() => expect(screen.getByLabelText('Save 1 change')).not.toBeBusy());

    await pressLabel('Save 1 change');

    expect(await screen.findByText('note: First → Second')).toBeOnTheScreen();
  });

  it('stays on its row when the unique value that opened it passes to another row', async () => {
    const app = await renderApp({ url: getRowUrl('customers', 'mara@example.com', 'email') });
    await screen.findByText('Mara Lindqvist');
    await waitFor(() => expect(getQueryClient(app.services).isFetching()).toBe(0));

    await app.executeSql(`
      update customers set email = 'moved@example.com' where email = 'mara@example.com';
      update customers set email = 'mara@example.com' where id = (select min(id) from customers)`);
    await act(() => getQueryClient(app.services).invalidateQueries());

    await waitFor(() => expect(screen.getByLabelText('email').props.value).toBe('moved@example.com'));
  });

  it('opens a foreign key to auth.users as that user', async () => {
    await renderApp({ url: getRowUrl('customers', 'mara@example.com', 'email') });

    await pressLabel('Open mara@example.com in users');

    expect(await screen.findByText('Send recovery link')).toBeOnTheScreen();
  });

  it('re-renders only the field that is typed in', async () => {
    await renderApp({ url: orderUrl });
    await screen.findByText('Mara Lindqvist');
    const getOtherProps = () =>
      ['customer_id', 'total', 'placed_at'].map((label) => screen.getByLabelText(label).props);
    const propsBefore = getOtherProps();

    await typeText('note', 'a');
    await typeText('note', 'ab');

    await screen.findByLabelText('Save 1 change');
    expect(getOtherProps().map((props, index) => props === propsBefore[index])).toEqual([true, true, true]);
  });

  it('edits a large value once it is loaded in full', async () => {
    const app = await renderApp({
      url: orderUrl,
      arrange: ({ standIn }) =>
        standIn.executeSql(PROJECT_REFS.storefront, `update orders set note = repeat('n', 102400) where id = 3000`),
    });
    await pressLabel('Load all 100 kB');

    await saveNote(`${(await screen.findByLabelText('note')).props.value}!`);

    await screen.findByText('Saved');
    expect(await readOrderNote(app)).toBe(`${'n'.repeat(102_400)}!`);
  });

  it('asks before leaving with unsaved input', async () => {
    const app = await renderApp({ url: orderUrl });
    await typeText('note', 'Unsaved');

    app.pressSystemBack();

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('deletes behind a typed confirmation that names the cascade', async () => {
    const app = await renderApp({ url: orderUrl });
    await pressLabel('Row actions');
    await pressText('Delete row');
    await screen.findByText(/Deleted too: \d rows? in order_items/);

    await confirmAction('Delete row');

    await waitFor(async () => expect(await app.executeSql('select from orders where id = 3000')).toEqual([]));
  });

  it('inserts a duplicate under a new key and opens it', async () => {
    const app = await renderApp({ url: orderUrl });
    await pressLabel('Row actions');
    await pressText('Duplicate row');

    await pressLabel('Insert');

    await screen.findByText('Order 3001');
    expect(
      await app.executeSql('select distinct customer_id, total, placed_at from orders where id >= 3000'),
    ).toHaveLength(1);
  });

  it('sends no write once read-only mode is turned on in the project menu', async () => {
    const app = await renderApp({ url: getProjectUrl('database') });
    await pressLabel(/^Project menu/);
    fireEvent(await screen.findByLabelText('Read-only mode'), 'valueChange', true);
    await pressLabel('Close');
    await pressText('orders');
    await pressText('3000');

    await saveNote('Blocked');
    await pressLabel('Row actions');
    await pressText('Delete row');

    expect(screen.getByLabelText('Save 1 change', { includeHiddenElements: true })).toBeDisabled();
    expect([screen.queryByText('Delete this row?'), getWriteRequests(app)]).toEqual([null, []]);
  });
});
