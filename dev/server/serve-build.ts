import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

const port = Number(process.argv[2]);
const serveFile = sirv(join(__dirname, '../dist'), { dev: true });

createServer(serveFile).listen(port, 'localhost', () =>
  console.log(`Serving the build at http://localhost:${port}`),
);
