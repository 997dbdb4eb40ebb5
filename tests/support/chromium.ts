import { createServer } from 'node:http';
import sirv from 'sirv';

export const PHONE = { width: 390, height: 844 };
export const SMALL_PHONE = { width: 320, height: 568 };
export const TABLET = { width: 1024, height: 768 };

export const LAUNCH = {
  executablePath: process.env.CHROMIUM_PATH,
  args: ['--disable-quic', '--disable-gpu'],
};

/** A static server with no rewrite rules. Nothing is cached, or a build would load faster as its files aged. */
export async function serve(folder) {
  const setHeaders = (response) => response.setHeader('Cache-Control', 'no-store');
  let answer = sirv(folder, { setHeaders });
  const server = createServer((request, response) => answer(request, response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    /** Serves another build at the same address, as an update does. */
    update: (next) => void (answer = sirv(next, { setHeaders })),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
