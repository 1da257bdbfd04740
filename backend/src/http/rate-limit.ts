import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, RateLimiterRes, type RateLimiterAbstract } from 'rate-limiter-flexible';
import { isMapFile } from './map-files.ts';
import { Refusal } from './refusal.ts';

const PROMPT_REFUSALS_PER_SECOND = 20;
const LATE_REFUSAL_MS = 2000;

/** Counts one use by `key`, and refuses it past the limit. A limit of 0 is lifted. */
export async function spend(limiter: RateLimiterAbstract, key: string): Promise<void> {
  if (limiter.points === 0) {
    return;
  }
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (!(outcome instanceof RateLimiterRes)) {
      throw outcome;
    }
    const retryAfterSeconds = Math.max(1, Math.ceil(outcome.msBeforeNext / 1000));
    throw new Refusal('rate_limited', `Too many requests. Try again in ${retryAfterSeconds} s.`, {
      retryAfterSeconds,
    });
  }
}

function prefixOf(ip: string, ipv6Bits: number): string {
  if (!ipaddr.IPv6.isValid(ip)) {
    return ip;
  }
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, ipv6Bits / 16).join(':')
    : address.toString();
}

/** What counts as one client: an IPv4 address, or the /64 that one IPv6 subscriber holds. */
export function clientOf(ip: string): string {
  return prefixOf(ip, 64);
}

/** All that one person can easily send from: a home or a tunnel may be given a whole /48. */
export function networkOf(ip: string): string {
  return prefixOf(ip, 48);
}

/** Who a request counts against: its account, or else its client. */
export function senderOf(request: FastifyRequest): string {
  return 'userId' in request ? String(request.userId) : clientOf(request.ip);
}

/** Refusing also takes time, so a sender that asks again without a pause gets its refusals late. */
export function slowRepeatedRefusals(server: FastifyInstance): void {
  const prompt = new RateLimiterMemory({ points: PROMPT_REFUSALS_PER_SECOND, duration: 1 });
  server.addHook('onSend', (request, reply, _answer, done) => {
    if (reply.statusCode === 429) {
      prompt.consume(senderOf(request)).then(
        () => done(),
        // At random, or they would all come back at the same moment.
        () => setTimeout(done, LATE_REFUSAL_MS * (1 + Math.random())),
      );
    } else {
      done();
    }
  });
}

/** Refuses a flood before any body is read. Each copy of the API counts for itself. */
export function limitClients(server: FastifyInstance, requestsPerMinute: number): void {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  server.addHook('onRequest', (request, _reply, done) => {
    if (isMapFile(request)) {
      done();
    } else {
      spend(limiter, clientOf(request.ip)).then(() => done(), done);
    }
  });
}
