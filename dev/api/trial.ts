export const TRIAL_DAYS = 7;
