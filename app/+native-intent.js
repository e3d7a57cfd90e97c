/** A phone has no remote with which to leave the TV launcher, so no link opens it there. */
export const redirectSystemPath = ({ path }) => (/^(?:rouse:)?\/*tv\b/.test(path) ? '/' : path);
