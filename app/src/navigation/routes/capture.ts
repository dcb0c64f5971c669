export const captureRoutes = {};
