import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp, typeText } from '../../../../test/renderApp';
import { getQueryClient } from '../../../state/queryClient';

const url = getProjectUrl('schema');

/** Jest has no layout engine, so the canvas is given a size. */
async function layOutCanvas(layout = { width: 390, height: 700 }) {
  fireEvent(await screen.findByTestId('diagram-container'), 'layout', { nativeEvent: { layout } });
}

async function openDiagram() {
  const app = await renderApp({ url });
  await layOutCanvas();
  return app;
}

async function search(searchText: string) {
  await pressLabel('Search');
  await typeText('Search tables and columns', searchText);
  fireEvent(screen.getByLabelText('Search tables and columns'), 'submitEditing');
}

function listCardLabels() {
  return [...new Set(screen.queryAllByTestId(/^card-/).map(({ props }) => props.testID.replace('card-', '')))].sort();
}

/** SVG text is a `content` prop of a native view, which text queries do not match. */
function listCardTexts(label: string) {
  return screen
    .queryAllByTestId(`card-${label}`)
    .flatMap((card) => card.findAll(({ props }) => typeof props.content === 'string'))
    .map(({ props }) => props.content);
}

async function focusOn(tableName: string) {
  await search(tableName);
  await pressText('Focus');
  await waitFor(() => expect(listCardLabels()).not.toContain('products'));
}

/** Does what every write that changes the schema does when it ends. */
function invalidateCatalog({ services }: Awaited<ReturnType<typeof renderApp>>) {
  return act(() =>
    getQueryClient(services).invalidateQueries({ predicate: ({ queryKey }) => queryKey[3] === 'catalog' }),
  );
}

describe('the schema view', () => {
  it('opens on the columns of the most linked table', async () => {
    await openDiagram();

    expect(listCardTexts('products')).toEqual(expect.arrayContaining(['products', 'category_id', 'int4?']));
  });

  it('says what a found table points to and what uses it', async () => {
    await openDiagram();

    await search('orders');

    expect(await screen.findByText('Points to customers')).toBeOnTheScreen();
    expect(screen.getByText('Used by order_items, shipments')).toBeOnTheScreen();
  });

  it('expands a folded card to show a found column', async () => {
    await openDiagram();

    await search('products.updated_at');

    await waitFor(() => expect(listCardTexts('products')).toContain('updated_at'));
  });

  it('clears the selection on a tap beside the cards', async () => {
    await openDiagram();
    await search('orders');
    await screen.findByLabelText('Open rows');

    fireGestureHandler(getByGestureTestId('diagram-tap'), [{ x: -5000, y: 0 }]);

    await waitFor(() => expect(screen.queryByLabelText('Open rows')).not.toBeOnTheScreen());
  });

  it('leaves focus mode, and not the screen, on system back', async () => {
    const app = await openDiagram();
    await focusOn('shipments');

    app.pressSystemBack();

    expect(await screen.findByText('Focus')).toBeOnTheScreen();
  });

  it('leaves focus mode to show a found table outside it', async () => {
    await openDiagram();
    await focusOn('shipments');

    await search('products');

    await waitFor(() => expect(listCardLabels()).toContain('products'));
  });

  it('states each relation in words for a screen reader', async () => {
    await openDiagram();

    await pressLabel('List relations');

    const sheet = within(await screen.findByLabelText('Relations'));
    expect(await sheet.findByLabelText('carts.user_id points to auth.users.id, on delete cascade')).toBeOnTheScreen();
  });

  it('follows a relation from the details of a table', async () => {
    await openDiagram();
    await search('orders');
    await pressText('Points to customers');

    await pressLabel(/^orders.customer_id points to/);

    expect(await screen.findByText('Points to auth.users')).toBeOnTheScreen();
  });

  it('returns to the whole schema when the focused table is dropped', async () => {
    const app = await openDiagram();
    await focusOn('shipments');

    await app.executeSql('drop table shipments cascade');
    await invalidateCatalog(app);

    await waitFor(() => expect(listCardLabels()).toContain('products'));
    expect(screen.queryByLabelText('Open rows')).not.toBeOnTheScreen();
  });

  it('offers another schema when this one is empty', async () => {
    await renderApp({
      url: getProjectUrl('schema', PROJECT_REFS.sandbox),
      arrange: ({ standIn }) =>
        standIn.executeSql(PROJECT_REFS.sandbox, 'create schema billing; create table billing.invoices (id int)'),
    });
    await screen.findByText('Nothing to draw yet');

    await pressLabel('Schema: public');
    await pressText('billing');
    await layOutCanvas();

    expect(listCardLabels()).toEqual(['invoices']);
  });

  it('loads on Retry after a failure', async () => {
    const { standIn } = await renderApp({
      url,
      arrange: ({ standIn }) => standIn.addFault({ path: '/database/query', effect: 'server_error' }),
    });
    await screen.findByLabelText('Retry');
    standIn.clearFaults();

    await pressLabel('Retry');

    expect(await screen.findByText(/^public · \d+ tables · \d+ links$/)).toBeOnTheScreen();
  });
});
