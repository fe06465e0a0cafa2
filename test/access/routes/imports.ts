import { importFile } from '../../imports/support';

async function createImport({ admin }) {
  const { importId } = await importFile(admin, 'places', 'Name,Lat,Lon\nDepot,1.5,30');
  return { params: { id: importId } };
}

export const ROUTES = [
  { route: 'GET /imports', allowed: ['admin'] },
  { route: 'POST /imports/{id}/undo', allowed: ['admin'], build: createImport },
];
