export const MAX_TRACKER_COUNT = 20;
export const MAX_AREAS_PER_TRACKER = 10;
export const MAX_NAME_LENGTH = 30;
export const MAX_ACCURACY_M = 200;
export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 5000;
export const ALERT_PAGE_SIZE = 50;
