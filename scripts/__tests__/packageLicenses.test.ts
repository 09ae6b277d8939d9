import { readFileSync } from 'node:fs';

import { LICENSES_PATH, readPackageLicenses } from '../packageLicenses';

it('keeps the generated licenses equal to those of the production dependencies (npm run licenses)', () => {
  expect(JSON.parse(readFileSync(LICENSES_PATH, 'utf8'))).toEqual(readPackageLicenses());
});
