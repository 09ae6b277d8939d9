import { writeFileSync } from 'node:fs';

import { LICENSES_PATH, readPackageLicenses } from './packageLicenses';

writeFileSync(LICENSES_PATH, `${JSON.stringify(readPackageLicenses(), null, 2)}\n`);
