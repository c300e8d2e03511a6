import { checkBundle } from './check-bundle';
import { checkProject } from './check-project';

checkProject()
  .then(checkBundle)
  .catch((error) => {
    console.error(error);
    process.exit(1);
  });
