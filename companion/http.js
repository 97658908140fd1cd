import { createHash, timingSafeEqual } from 'node:crypto';
import { LOOPBACK_HOSTS } from '../lib/assistant/connection';

export class HttpError extends Error {
  constructor(status, message) {
    super(message);
    this.status = status;
  }
}

export function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(body));
}

/** Rejects with status 413 above maxByteCount, and with 400 for text that is not JSON. */
export async function readJsonBody(request, maxByteCount) {
  const chunks = [];
  let byteCount = 0;
  // The excess is read and dropped, so that the sender still receives the status.
  for await (const chunk of request) {
    byteCount += chunk.length;
    if (byteCount <= maxByteCount) chunks.push(chunk);
  }
  if (byteCount > maxByteCount)
    throw new HttpError(413, `body of ${byteCount} bytes exceeds ${maxByteCount}`);
  try {
    return JSON.parse(Buffer.concat(chunks).toString('utf8'));
  } catch {
    throw new HttpError(400, 'body is not JSON');
  }
}

/** The Host check stops DNS rebinding, and the Origin check stops requests from web pages. */
export function assertAllowedSource({ headers }, { allowedHosts, allowedOrigins }) {
  const hostName = (headers.host ?? '').toLowerCase().replace(/:\d+$/, '');
  if (![...LOOPBACK_HOSTS, ...allowedHosts].includes(hostName))
    throw new HttpError(403, `Host "${hostName}" is not allowed; see --allow-host`);
  if (headers.origin !== undefined && !allowedOrigins.includes(headers.origin))
    throw new HttpError(403, `Origin "${headers.origin}" is not allowed; see --allow-origin`);
}

function computeDigest(text) {
  return createHash('sha256').update(text).digest();
}

export function assertAuthorized({ headers }, token) {
  if (
    !timingSafeEqual(computeDigest(headers.authorization ?? ''), computeDigest(`Bearer ${token}`))
  )
    throw new HttpError(401, 'Authorization must be "Bearer <pairing token>"');
}

/** Call it only after assertAllowedSource. */
export function setCorsHeaders({ headers }, response) {
  if (headers.origin === undefined) return;
  response.setHeader('Access-Control-Allow-Origin', headers.origin);
  response.setHeader(
    'Access-Control-Allow-Headers',
    'Authorization, Content-Type, Mcp-Protocol-Version',
  );
  response.setHeader('Access-Control-Max-Age', '600');
  response.setHeader('Vary', 'Origin');
}
