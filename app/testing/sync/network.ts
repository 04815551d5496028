import { setImmediate as nextTurn } from 'node:timers/promises';
import type { AxiosRequestConfig } from 'axios';
import type { Socket } from 'socket.io-client';
import { ApiError } from '@/api/errors';
import type { Access, Send } from '@/api/http';
import { openSocket } from '@/api/socket';
import { RealtimeStandIn } from './realtimeStandIn';

/** What becomes of an answer or an event. `hold` keeps it until it is released. */
export type Fate = 'pass' | 'lose' | 'hold' | 'repeat';

const unreachable = () => new ApiError('offline');

/** The way between one tab and the real server, with switches for all that can go wrong on it. */
export class Network {
  /** While false, nothing gets through and nothing says so. */
  isUp = true;
  answerFate: (request: AxiosRequestConfig) => Fate = () => 'pass';
  eventFate: (name: string) => Fate = () => 'pass';
  rewrite = (request: AxiosRequestConfig) => request;
  /** Call one to deliver it. */
  readonly held: (() => void)[] = [];
  readonly requests: AxiosRequestConfig[] = [];
  private readonly underWay = new Set<object>();

  heal() {
    this.isUp = true;
    this.answerFate = this.eventFate = () => 'pass';
    this.release();
  }

  release() {
    this.held.splice(0).forEach((deliver) => deliver());
  }

  /** Resolves when all that the tab has sent is answered, lost or held. */
  async settle() {
    do await nextTurn();
    while (this.underWay.size > 0);
  }

  carry(send: Send): Send {
    return async <Body>(request: AxiosRequestConfig) => {
      this.requests.push(request);
      if (!this.isUp) throw unreachable();
      const decide = this.answerFate;
      const fate = decide(request);
      const answer = send<Body>(this.rewrite(request));
      this.underWay.add(answer);
      await Promise.allSettled([answer]);
      this.underWay.delete(answer);
      // A fault that was switched off in the meantime no longer applies.
      if (decide !== this.answerFate) return answer;
      if (fate === 'lose') throw unreachable();
      if (fate === 'hold') await new Promise<void>((resolve) => this.held.push(resolve));
      return answer;
    };
  }

  /** A stand-in that relays a real socket, so that events can be lost, repeated and reordered. */
  openSocket(access: Access) {
    const { socket, toClient, fromClient } = new RealtimeStandIn();
    if (!this.isUp) {
      queueMicrotask(() => toClient.emit('connect_error', unreachable()));
      return socket;
    }
    const real = openSocket(access) as unknown as Socket;
    this.underWay.add(real);
    for (const name of ['connect', 'connect_error', 'disconnect']) {
      real.on(name, (detail) => {
        this.underWay.delete(real);
        toClient.emit(name, detail);
      });
    }
    real.onAny((name, payload) => {
      const deliver = () => void toClient.emit(name, payload);
      const fate = this.isUp ? this.eventFate(name) : 'lose';
      if (fate === 'pass' || fate === 'repeat') deliver();
      if (fate === 'hold' || fate === 'repeat') this.held.push(deliver);
    });
    fromClient.on('room:join', (payload, acknowledge) => {
      if (!this.isUp || !real.connected) return;
      const answer = real.emitWithAck('room:join', payload);
      this.underWay.add(answer);
      void answer.then(acknowledge, () => undefined).finally(() => this.underWay.delete(answer));
    });
    for (const name of ['room:leave', 'typing']) {
      fromClient.on(name, (payload) => this.isUp && real.emit(name, payload));
    }
    fromClient.on('disconnect', () => {
      this.underWay.delete(real);
      real.disconnect();
    });
    return socket;
  }
}
