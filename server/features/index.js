import { registerAccountRoutes } from './accounts/routes.js';
import { deleteExpiredAuthRecords } from './auth/cleanup.js';
import { sendCodeMail } from './auth/codeMail.js';
import { registerAuthRoutes } from './auth/routes.js';
import { registerManagedCategoryRoutes } from './categories/manageRoutes.js';
import { registerCategoryRoutes } from './categories/routes.js';
import { registerDutyRoutes } from './duty/routes.js';
import { registerEventRoutes } from './events/routes.js';
import { registerGeocodingRoutes } from './geocoding/routes.js';
import { registerHealthRoutes } from './health/routes.js';
import { registerHomeRoutes } from './home/routes.js';
import { registerImageRoutes } from './images/routes.js';
import { registerManageRoutes } from './manage/routes.js';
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
import { registerReviewRoutes } from './reviews/routes.js';
import { registerSearchRoutes } from './search/routes.js';

export const apiRoutes = [
  registerHealthRoutes,
  registerHomeRoutes,
  registerCategoryRoutes,
  registerPlaceRoutes,
  registerSearchRoutes,
  registerReviewRoutes,
  registerDutyRoutes,
  registerEventRoutes,
  registerArticleRoutes,
  registerAuthorRoutes,
  registerGeocodingRoutes,
  registerImageRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerNotificationRoutes,
  registerPushRoutes,
  registerBroadcastRoutes,
  registerManageRoutes,
  registerManagedCategoryRoutes,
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
