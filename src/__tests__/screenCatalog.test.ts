import { readdirSync } from 'node:fs';
import path from 'node:path';

import { ALL_SCREENS } from '../../test/screenCatalog';

it('lists every route that opens with a token', () => {
  const routePaths = readdirSync(path.join(__dirname, '../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/_layout|\+not-found|token-setup/.test(file))
    .map((file) => file.replace(/^projects\/\[projectRef\]\/(\(tabs\)\/)?|\/?(index)?\.tsx$/g, ''));

  expect(ALL_SCREENS.map((screen) => screen.path).sort()).toEqual(routePaths.sort());
});
