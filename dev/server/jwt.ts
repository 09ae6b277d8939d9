import { createHmac } from 'node:crypto';

export type ApiRole = 'anon' | 'authenticated' | 'service_role';

export interface JwtClaims {
  role: ApiRole;
  [claim: string]: unknown;
}

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

function computeSignature(content: string, secret: string): string {
  return createHmac('sha256', secret).update(content).digest('base64url');
}

export function signJwt(claims: JwtClaims, secret: string): string {
  const content = `${encodeSegment({ alg: 'HS256', typ: 'JWT' })}.${encodeSegment(claims)}`;
  return `${content}.${computeSignature(content, secret)}`;
}

/** Returns the claims of `token`, or null when `secret` did not sign it. */
export function verifyJwt(token: string, secret: string): JwtClaims | null {
  const [header, payload = '', signature] = token.split('.');
  if (signature !== computeSignature(`${header}.${payload}`, secret)) return null;
  return JSON.parse(Buffer.from(payload, 'base64url').toString()) as JwtClaims;
}
