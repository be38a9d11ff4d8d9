import { requireMember } from '../../platform/access.js';
import { findProfile } from './queries.js';

export function registerAccountRoutes(app, { db }) {
  app.get('/me', requireMember("The caller's profile."), request =>
    findProfile(db, request.member.id),
  );
}
