import { createServer } from 'node:http';
import { encodeTile } from './tiles.js';
import { findNearestTown, findTownByName } from './towns.js';

// Serves the preview's base map and geocoder from npm data sets, so that it needs no internet access.

function handleRequest(request, response) {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const tileMatch = pathname.match(/^\/tiles\/(\d{1,2})\/(\d+)\/(\d+)$/);
  response.setHeader('Access-Control-Allow-Origin', '*');

  if (tileMatch) {
    response.setHeader('Cache-Control', 'max-age=3600');
    response.end(encodeTile(...tileMatch.slice(1).map(Number)));
  } else if (pathname === '/nearest-town') {
    const [lat, lng] = ['lat', 'lng'].map((name) => Number(searchParams.get(name)));
    response.end(JSON.stringify(findNearestTown({ lat, lng })));
  } else if (pathname === '/town') {
    response.end(JSON.stringify(findTownByName(searchParams.get('name') ?? '')));
  } else {
    response.writeHead(404).end();
  }
}

createServer(handleRequest).listen(process.env.PORT, process.env.HOST, () => {
  console.log(`Listening on port ${process.env.PORT}`);
});
