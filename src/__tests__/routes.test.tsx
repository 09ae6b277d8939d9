import { screen } from '@testing-library/react-native';

import { renderApp } from '../../test/renderApp';
import { ALL_SCREENS, fetchScreenIds, getScreenUrl } from '../../test/screenCatalog';

it.each(ALL_SCREENS)('opens /$path from a link', async (catalogScreen) => {
  const url = async ({ standIn }) => getScreenUrl(catalogScreen, await fetchScreenIds(standIn));

  await renderApp({ url, isPro: catalogScreen.path !== 'paywall' });

  expect(await screen.findAllByText(catalogScreen.content)).not.toHaveLength(0);
});
