import { sendDutyNotice } from './dutyNotice.js';
import { sendEventReminders } from './reminders.js';
import { sendRosterWarning } from './rosterWarning.js';

export const notificationJobs = [
  sendEventReminders,
  sendDutyNotice,
  sendRosterWarning,
];
