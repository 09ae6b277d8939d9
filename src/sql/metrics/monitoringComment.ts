/** Starts each statement that Metrics sends, so that it can leave its own statements out of its lists. */
export const MONITORING_COMMENT = '/* rowdeck metrics */';
