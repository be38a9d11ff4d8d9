import { requireOwner } from '../../platform/access.js';
import { loadSummary } from './summary.js';

export function registerManageRoutes(app, services) {
  app.get(
    '/manage/summary',
    requireOwner('Counts of what the caller manages and of what is waiting.'),
    ({ member }) => loadSummary(services, member),
  );
}
