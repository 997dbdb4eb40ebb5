import { createServer } from 'node:http';
import sirv from 'sirv';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1024, height: 768 };

export const LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-quic', '--disable-gpu'],
};

/** A static server with no rewrite rules and no special headers. */
export async function serve(folder) {
  const server = createServer(sirv(folder));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
