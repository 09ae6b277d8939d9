import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { getProjectUrl, pressLabel, pressText, PROJECT_REFS, renderApp, typeText } from '../../../../test/renderApp';
import { getQueryClient } from '../../../state/queryClient';

type App = Awaited<ReturnType<typeof renderApp>>;

const getRowsUrl = (tableName: string) => getProjectUrl(`table/rows?schemaName=public&tableName=${tableName}`);

function renderTable(tableName: string, sql: string) {
  return renderApp({
    url: getRowsUrl(tableName),
    arrange: ({ standIn }) => standIn.executeSql(PROJECT_REFS.storefront, sql),
  });
}

function countQueries(app: App, sqlFragment: string) {
  return app.standIn.requests.filter(({ body }) => body.includes(sqlFragment)).length;
}

/** Lets `count` SQL requests through and leaves every later one unanswered. */
function limitQueries(standIn: App['standIn'], count: number) {
  standIn.addFault({ path: '/database/query', count, effect: { delayMs: 0 } });
  standIn.addFault({ path: '/database/query', effect: 'hang' });
}

describe('the rows of a table', () => {
  it('show after 2 requests, without waiting for the count', async () => {
    const app = await renderApp({ url: getProjectUrl('database') });
    await screen.findByText('customers');
    limitQueries(app.standIn, 2);

    await pressText('customers');

    expect(await screen.findByText('1–50')).toBeOnTheScreen();
  });

  it('show after 1 request when the definition is cached', async () => {
    const app = await renderApp({ url: getProjectUrl('database') });
    await pressText('categories');
    await screen.findByText('Textiles');
    app.pressSystemBack();
    await app.executeSql(`insert into categories (name) values ('Garden')`);
    getQueryClient(app.services).removeQueries({ predicate: ({ queryKey }) => queryKey.includes('rows') });
    limitQueries(app.standIn, 1);

    await pressText('categories');

    expect(await screen.findByText('Garden')).toBeOnTheScreen();
  });

  it('turn to the next page without a request for it', async () => {
    const app = await renderApp({ url: getRowsUrl('orders') });
    await screen.findByText('1–50 of 3,000');
    await waitFor(() =>
      expect([countQueries(app, "< ('2951')"), getQueryClient(app.services).isFetching()]).toEqual([1, 0]),
    );
    limitQueries(app.standIn, 0);

    await pressLabel('Next page');

    expect(await screen.findByText('51–100 of 3,000')).toBeOnTheScreen();
  });

  it('can be paged back from the last page', async () => {
    await renderApp({ url: getRowsUrl('orders') });
    await pressLabel('Last page');
    await screen.findByText('2,951–3,000 of 3,000');

    await pressLabel('Previous page');

    await screen.findByText('2,901–2,950 of 3,000');
    expect(within(screen.getAllByTestId('grid-row')[0]).getByText('100')).toBeOnTheScreen();
  });

  it('are narrowed by stacked filters', async () => {
    const app = await renderApp({ url: `${getRowsUrl('orders')}&equals=${encodeURIComponent('[["status","paid"]]')}` });
    const [{ count }] = await app.executeSql(`select count(*) from orders where status = 'paid' and id > 2900`);

    await pressLabel('Add filter');
    await pressText('>');
    await typeText('Value', '2900');
    await pressLabel('Apply');

    expect(await screen.findByText(`public · ${count} found`)).toBeOnTheScreen();
  });

  it('show NULL, the empty string and the text NULL differently', async () => {
    await renderTable(
      'notes',
      `create table notes (id int primary key, body text); insert into notes values (1, ''), (2, null), (3, 'NULL')`,
    );

    await screen.findByText('empty');
    const [textCell, nullCell] = screen.getAllByText('NULL');

    expect(nullCell).toHaveStyle({ fontFamily: 'JetBrainsMono_400Regular_Italic' });
    expect(textCell).not.toHaveStyle({ fontFamily: 'JetBrainsMono_400Regular_Italic' });
  });

  it('mount only the cells near the viewport, in both directions', async () => {
    const columns = Array.from({ length: 200 }, (_, index) => `'c${index}' as column_${index}`);
    await renderTable('wide', `create table wide as select ${columns} from generate_series(1, 50)`);
    await screen.findAllByText('c1');

    fireEvent.scroll(screen.getByTestId('data-grid'), { nativeEvent: { contentOffset: { x: 10_000, y: 0 } } });

    await waitFor(() => expect(screen.queryAllByText('c1').length).toBe(0));
    const rows = screen.getAllByTestId('grid-row');
    expect(rows.length).toBeLessThan(35);
    expect(within(rows[0]).getAllByText(/^c\d+$/).length).toBeLessThan(15);
  });

  it('are read-only without a primary key, with the reason', async () => {
    await renderApp({ url: getRowsUrl('audit_log') });

    await screen.findByText(/has no primary key/);

    expect(screen.queryByLabelText('Insert row')).not.toBeOnTheScreen();
  });

  it('load again after another client drops a column', async () => {
    const app = await renderApp({ url: getRowsUrl('warehouses') });
    await screen.findByText('Berlin');
    await app.executeSql('alter table warehouses drop column opens_at');
    await pressText('city');

    await pressLabel('Retry');

    expect(await screen.findByText('Berlin')).toBeOnTheScreen();
  });

  it('are exported without the hidden columns', async () => {
    const { phone } = await renderApp({ url: getRowsUrl('warehouses') });
    await pressText('Columns');
    fireEvent(await screen.findByLabelText('opens_at'), 'valueChange', false);
    await pressLabel('Close');

    await pressText('Export');
    await pressLabel('Share file');

    await waitFor(() =>
      expect(phone.sharing.shareFile).toHaveBeenCalledWith({
        name: 'warehouses.csv',
        mimeType: 'text/csv',
        content: '\uFEFFcode,city\r\nBER,Berlin\r\nPDX,Portland\r\nRTM,Rotterdam',
      }),
    );
  });
});
