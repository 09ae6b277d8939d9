import { checkDatabaseServer, dropDevDatabases } from '../dev/server/database/devDatabases';
import { deleteSavedProjects } from '../dev/server/savedProjects';
import { runCommand } from './command';

runCommand(async () => {
  await checkDatabaseServer();
  await dropDevDatabases();
  deleteSavedProjects();
  console.log('The development data is reset. The next `npm run dev` starts from the seed.');
});
