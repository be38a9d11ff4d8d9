import { member } from '../../platform/access.js';
import { findProfile } from './queries.js';

export function accountRoutes(app, { db }) {
  app.get('/me', member("The caller's profile."), request =>
    findProfile(db, request.member.id),
  );
}
