export const identificationRoutes = [];
