import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import sumBy from 'lodash/sumBy.js';
import { createRandom } from '../support/randomCommands';
import { Ledger } from './ledger';
import { PLATFORMS } from './nativeModules';
import { Network } from './network';
import { Phone } from './phone';

export const FAULT_NAMES = [
  'kill at write: outbox',
  'kill at write: snapshot page',
  'kill at write: manifest',
  'kill at write: marker',
  'kill at write: file',
  'kill at write: session',
  'kill at request: write',
  'kill at request: pull',
  'kill at request: upload',
  'kill at request: other',
  'kill during an iOS overwrite',
  "data over Android's value limit",
  'stalled storage',
  'write refused by full storage',
  'request while offline',
  'lost reply',
  'late request',
  'late duplicate',
  'portal page',
  'write that always gets a 500',
  '401, expired',
  '401, revoked',
  'wrong clock',
  'change of teacher',
  'write between the pages of a pull',
];

/** The state of one schedule. All of its choices come from `random`. */
export class World {
  /** `{account, ledger, scriptToken, phones}`. Both phones start with the first. */
  teachers = [];
  steps = [];
  faultNames = [];
  network = new Network(this);

  constructor({ backend, platformFactories }, seed) {
    const random = createRandom(seed);
    this.backend = backend;
    this.random = random;
    /** The share of actions that always get a 500. A high one makes several set-aside entries interact. */
    this.serverErrorRate = random.pickOne([0, 0, 0.05, 0.25]);
    this.phones = PLATFORMS.map(
      platform => new Phone(platform, { backend, platformFactories, random }),
    );
    for (const phone of this.phones)
      phone.storage.onFull = () =>
        this.recordFault(phone, 'write refused by full storage');
  }

  async addTeacher() {
    const account = await this.backend.callProcedure(
      'addTeacher',
      `${randomUUID()}@school.example`,
    );
    const teacher = { account, ledger: new Ledger(), phones: new Set() };
    teacher.scriptToken = await this.network.createToken(teacher);
    this.teachers.push(teacher);
    return teacher;
  }

  getSignedInTeacher({ session }) {
    return this.teachers.find(
      ({ account }) => account.id === session?.teacher.id,
    );
  }

  /** `choices` holds `[weight, value]` pairs. */
  pickWeighted(choices) {
    let remainder = this.random.nextInteger(
      sumBy(choices, ([weight]) => weight),
    );
    const [, value] = choices.find(([weight]) => (remainder -= weight) < 0);
    return value;
  }

  logStep(actor, text) {
    this.steps.push(`${actor.padEnd(8)}${text}`.trim());
  }

  /** Call it when a fault takes effect, not when it is planned. */
  recordFault(phone, name, detail = '') {
    assert(FAULT_NAMES.includes(name), `FAULT_NAMES lacks "${name}"`);
    this.faultNames.push(name);
    this.logStep(phone.platform, `FAULT ${name} ${detail}`);
  }
}
