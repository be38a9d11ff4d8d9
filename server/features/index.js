import { accountRoutes } from './accounts/routes.js';
import { categoryRoutes } from './categories/routes.js';
import { dutyRoutes } from './duty/routes.js';
import { geocodingRoutes } from './geocoding/routes.js';
import { healthRoutes } from './health/routes.js';
import { homeRoutes } from './home/routes.js';
import { imageRoutes } from './images/routes.js';
import { placeRoutes } from './places/routes.js';

export const apiRoutes = [
  healthRoutes,
  homeRoutes,
  categoryRoutes,
  placeRoutes,
  dutyRoutes,
  geocodingRoutes,
  imageRoutes,
  accountRoutes,
];

export const jobs = { tasks: {}, sweeps: [] };
