/** The files of `app/`, as the bundler lists them for the router. */
export const routes = require.context('./app', true, /\.tsx$/);
