export const bankingRoutes = [];
