import { checkLicences } from '@/dev/licences/check-licences';

import { checkBundle } from './check-bundle';
import { checkProject } from './check-project';

checkProject()
  .then(checkBundle)
  .then(checkLicences)
  .catch((error) => {
    console.error(error);
    process.exit(1);
  });
