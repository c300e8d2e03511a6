import fs from 'node:fs';

import { collectLicences } from './licences/collect-licences';

fs.writeFileSync('data/licences/licences.generated.json', `${JSON.stringify(collectLicences(), null, 2)}\n`);
