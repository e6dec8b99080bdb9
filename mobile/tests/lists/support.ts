export const setOnline = (server, isOnline) => {
  server.fate = () => (isOnline ? "delivered" : "lost");
};

const summary = ({ title, venues }) => [title, ...venues.map(({ name }) => name)];

/** Each list as its title followed by the names of its venues. */
export const shown = (app) => app.mine.lists.map(summary);

export function stored(server) {
  return server.routes["GET /lists"]({ server }).lists.map(summary);
}
