/** The groups of notification kinds that a person can mute in Settings. */
export const NOTIFICATION_CATEGORIES = ['approvals', 'decisions', 'visits', 'security', 'account'];

/** A notification that no client acknowledges within this time goes by email. */
export const NOTIFICATION_ACK_TIMEOUT_SECONDS = 15;
