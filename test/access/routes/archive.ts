export const ROUTES = [
  {
    route: 'GET /requests/{id}/responses',
    allowed: ['manager'],
    build: ({ muster }) => ({ params: { id: muster.id } }),
  },
];
