import fs from 'node:fs';

import { collectLicences } from './licences/collect-licences';
import { listShippedPackages } from './licences/shipped-packages';

const json = JSON.stringify(collectLicences(listShippedPackages()), null, 2);
fs.writeFileSync('data/licences/licences.generated.json', `${json}\n`);
