/** The files in app/, as Metro lists them at build time. */
export const routeContext = require.context("../app");
