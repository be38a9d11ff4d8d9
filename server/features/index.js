import { registerAccountRoutes } from './accounts/routes.js';
import { deleteExpiredAuthRecords } from './auth/cleanup.js';
import { sendCodeMail } from './auth/codeMail.js';
import { registerAuthRoutes } from './auth/routes.js';
import { registerCategoryRoutes } from './categories/routes.js';
import { registerRosterImportRoutes } from './duty/import/routes.js';
import { registerDutyRoutes } from './duty/routes.js';
import { registerManagedEventRoutes } from './events/manage/routes.js';
import { registerEventRoutes } from './events/routes.js';
import { registerGeocodingRoutes } from './geocoding/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import { registerHomeRoutes } from './home/routes.js';
import { registerImageRoutes } from './images/routes.js';
import { registerManageRoutes } from './manage/routes.js';
import { registerManagedArticleRoutes } from './news/manage/routes.js';
import { registerArticleRoutes } from './news/routes.js';
import { registerAuthorRoutes } from './news/authors/routes.js';
import { sendArticleNotifications } from './news/manage/service.js';
import { registerBroadcastRoutes } from './notifications/broadcasts/routes.js';
import { notificationJobs } from './notifications/jobs/index.js';
import { registerPushRoutes } from './notifications/push/routes.js';
import { registerNotificationRoutes } from './notifications/routes.js';
import { registerPendingEditRoutes } from './pendingEdits/routes.js';
import { registerManagedPlaceRoutes } from './places/manage/routes.js';
import { registerPlaceRoutes } from './places/routes.js';
import { registerBlockRoutes } from './reviews/blocks/routes.js';
import { registerModerationRoutes } from './reviews/moderation/routes.js';
import { registerReviewRoutes } from './reviews/routes.js';
import { registerSearchRoutes } from './search/routes.js';

export const apiRoutes = [
  registerHealthRoutes,
  registerHomeRoutes,
  registerCategoryRoutes,
  registerPlaceRoutes,
  registerSearchRoutes,
  registerReviewRoutes,
  registerBlockRoutes,
  registerModerationRoutes,
  registerDutyRoutes,
  registerRosterImportRoutes,
  registerEventRoutes,
  registerManagedEventRoutes,
  registerArticleRoutes,
  registerManagedArticleRoutes,
  registerAuthorRoutes,
  registerGeocodingRoutes,
  registerImageRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerNotificationRoutes,
  registerPushRoutes,
  registerBroadcastRoutes,
  registerManageRoutes,
  registerManagedPlaceRoutes,
  registerPendingEditRoutes,
];

export const jobs = {
  tasks: { sendCodeMail },
  periodicJobs: [
    deleteExpiredAuthRecords,
    ...notificationJobs,
    sendArticleNotifications,
  ],
};
