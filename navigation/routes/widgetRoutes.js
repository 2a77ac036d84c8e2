export const widgetRoutes = [];
