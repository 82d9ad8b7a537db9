import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { handlePrintRequest } from './print-endpoint';

const port = Number(process.argv[2]);
const serveFile = sirv(join(__dirname, '../dist'), { dev: true });

const server = createServer((request, response) =>
  handlePrintRequest(request, response, () => serveFile(request, response)),
);
server.listen(port, 'localhost', () => console.log(`Serving the build at http://localhost:${port}`));
