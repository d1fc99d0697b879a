/** The version of package.json, which is not imported because all of it would enter the bundle. */
export const APP_VERSION = '1.0.0';
