import { createParamDecorator } from '@nestjs/common';
import { RouteConfig } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { senderOf } from '../http/rate-limit.ts';
import { Refusal } from '../http/refusal.ts';
import type { Caller } from './caller.ts';
import { Turns } from './turns.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    isHeavy?: boolean;
  }
}

/** Four leave most of the database's ten connections to others. A phone seldom asks for more. */
const IN_HAND = { atOnce: 64, atOnceEach: 4, assuredEach: 1, waiting: 2000 };
const WAITING_EACH = { light: 256, heavy: 32 };

/** With no session, only a body longer than a sign-in's takes a turn, which its address pays for. */
const SMALL_BODY_BYTES = 4096;
/** A client that stops sending its body, or reading its answer, loses its turn after this long. */
const STALLED_MS = 30_000;
/** A turn that kept the main thread for long comes back this many times as much later. */
const REST = { afterMs: 4, times: 30, mostMs: 1500 };
/** An answer is put together from the database in many steps, so its time is told by its length. */
const ANSWER_CHARACTERS_PER_MS = 60_000;

const HUNG_UP = new Refusal('invalid_request', 'The client hung up.');

/** One request's turn, from before its body is read until its answer has left. */
class Admission implements Caller {
  readonly hangUp: AbortSignal;
  private endTurn?: () => void;
  private busyMs = 0;

  constructor(
    readonly account: string,
    private readonly reply: FastifyReply,
  ) {
    const closed = new AbortController();
    const { socket } = reply.request.raw;
    const close = (): void => {
      socket.off('close', close);
      closed.abort(HUNG_UP);
    };
    this.hangUp = closed.signal;
    reply.raw.once('close', close);
    // An answer that is pipelined behind another hears nothing of its socket.
    socket.once('close', close);
    if (socket.destroyed) {
      close();
    }
  }

  async enter(turns: Turns): Promise<void> {
    this.endTurn = await turns.take(this);
    const { request } = this.reply;
    if (bodyBytes(request) === 0) {
      return this.timeThisStep();
    }
    request.socket.setTimeout(STALLED_MS);
    request.raw.once('end', () => {
      // A refused body ends after its answer.
      if (this.endTurn) {
        request.socket.setTimeout(0);
        this.timeThisStep();
      }
    });
  }

  /** Both the handler and the connection must be done, or hanging up would buy another turn. */
  leave(answer: unknown): void {
    const { endTurn } = this;
    this.endTurn = undefined;
    if (!endTurn) {
      return;
    }
    const rest = (): void => {
      const answerMs = typeof answer === 'string' ? answer.length / ANSWER_CHARACTERS_PER_MS : 0;
      const ms = Math.min((this.busyMs + answerMs - REST.afterMs) * REST.times, REST.mostMs);
      return ms > 0 ? void setTimeout(endTurn, ms) : endTurn();
    };
    if (this.hangUp.aborted) {
      rest();
    } else {
      this.reply.raw.setTimeout(STALLED_MS);
      // The step that sent the answer is still being timed.
      this.hangUp.addEventListener('abort', () => setImmediate(rest));
    }
  }

  /** Parsing, validation and the handler run in one go, up to the first wait for a socket. */
  private timeThisStep(): void {
    const start = process.threadCpuUsage();
    queueMicrotask(() =>
      process.nextTick(() => {
        const { user, system } = process.threadCpuUsage(start);
        this.busyMs = (user + system) / 1000;
      }),
    );
  }
}

function bodyBytes({ headers }: FastifyRequest): number {
  return headers['transfer-encoding'] ? Infinity : Number(headers['content-length'] ?? 0);
}

const admissions = new WeakMap<FastifyRequest, Admission>();

/**
 * Gives each account a few requests in hand, and with them a bounded share of the memory, the
 * database's connections and the main thread. Its other requests wait with their bodies unread.
 */
export function admitInTurn(server: FastifyInstance): void {
  const light = new Turns({ ...IN_HAND, waitingEach: WAITING_EACH.light });
  const heavy = new Turns({ ...IN_HAND, waitingEach: WAITING_EACH.heavy });

  server.addHook('preParsing', (request, reply, _body, done) => {
    if (!('userId' in request) && bodyBytes(request) <= SMALL_BODY_BYTES) {
      return done();
    }
    const admission = new Admission(senderOf(request), reply);
    admissions.set(request, admission);
    admission.enter(request.routeOptions.config.isHeavy ? heavy : light).then(() => done(), done);
  });
  server.addHook('onSend', (request, _reply, answer, done) => {
    admissions.get(request)?.leave(answer);
    done();
  });
}

/** Counts a slow route's requests apart, so that they never hold up the account's own sync. */
export function Heavy(): MethodDecorator {
  return RouteConfig({ isHeavy: true });
}

/** The request's `Caller`. */
export const Calling = createParamDecorator((_, context): Caller =>
  admissions.get(context.switchToHttp().getRequest())!,
);
