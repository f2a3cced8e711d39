import { sendConfirmationMail, sendPasswordResetMail } from '../accounts/accountMails.js';
import { sendInviteMail } from '../members/sendInviteMail.js';
import { sendAlertMail, sendAlertPush, sendTestMail, sendTestPush } from '../notifications/tasks.js';

/**
 * Every background task by name, as `(runtime, payload) => Promise`. A task that throws is retried, and a crash can
 * repeat one that succeeded. Each must finish within a minute, or `unlockAbandonedJobs` may start it again.
 */
export const TASKS = {
    sendAlertMail,
    sendAlertPush,
    sendTestMail,
    sendTestPush,
    sendConfirmationMail,
    sendInviteMail,
    sendPasswordResetMail,
};
