export const ROUTES = [{ route: 'GET /exports/people.csv', allowed: ['admin'] }];
