import { EventEmitter } from 'node:events';
import { network } from './fakeNetwork';

export type Answers = Record<string, (payload: any) => unknown>;

let answers: Answers = {};
let sent: { event: string; payload: unknown }[] = [];
let client: FakeSocket;

/** The part of a Socket.IO client that the app uses. */
class FakeSocket {
  readonly incoming = new EventEmitter().setMaxListeners(0);
  auth: { token?: string } = {};
  active = false;
  connected = false;

  on(event, listener) {
    this.incoming.on(event, listener);
    return this;
  }

  off(event, listener) {
    this.incoming.off(event, listener);
    return this;
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() => {
      if (!this.active || this.connected || network.reach !== 'online') return;
      this.connected = true;
      this.incoming.emit('connect');
    });
    return this;
  }

  disconnect() {
    this.active = false;
    this.drop('io client disconnect');
    return this;
  }

  drop(reason: string) {
    if (!this.connected) return;
    this.connected = false;
    this.incoming.emit('disconnect', reason);
  }

  /** An event that has no answer is never acknowledged. */
  async emitWithAck(event, payload) {
    if (this.connected) sent.push({ event, payload });
    return this.connected && answers[event] ? answers[event](payload) : new Promise(() => {});
  }

  emit(event, payload, acknowledge?) {
    void this.emitWithAck(event, payload).then(acknowledge);
    return this;
  }

  get volatile() {
    return this;
  }

  timeout(ms: number) {
    const emitWithAck = (event, payload) =>
      new Promise((resolve, reject) => {
        setTimeout(() => reject(new Error('operation has timed out')), ms);
        this.emitWithAck(event, payload).then(resolve, reject);
      });
    const emit = (event, payload, done) =>
      emitWithAck(event, payload).then((reply) => done(null, reply), done);
    return { emitWithAck, emit };
  }
}

export const openFakeSocket = () => (client = new FakeSocket());

/** The server's end of whichever socket the app has open. */
export function fakeSocketServer(initialAnswers: Answers) {
  answers = { ...initialAnswers };
  sent = [];
  return {
    client: () => client,
    answer: (event: string, answer: Answers[string]) => void (answers[event] = answer),
    sent: (event: string) => sent.filter((each) => each.event === event).map(({ payload }) => payload),
  };
}
