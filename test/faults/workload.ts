import { emergencyCommands } from '@safety/core/emergencies/commands';
import { incidentCommands } from '@safety/core/incidents/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { randomUUID } from 'node:crypto';

/** Queues writes on the phones, and keeps a ledger of what must exist afterwards. */
export class Workload {
  writeCount = 0;
  ledger = {
    reportIds: [],
    verifiedIds: [],
    sosIds: [],
    resolvedSosIds: [],
    overdueTimerIds: [],
    extensionsByTimerId: new Map(),
    notes: [],
  };
  #openSosIds = new Map();
  #openTimerIds = new Map();

  constructor(cluster, random) {
    Object.assign(this, { cluster, random });
  }

  async enqueueNext() {
    const { cluster, random } = this;
    const worker = random.pick(cluster.workers);
    const fraction = random.getFraction();
    if (fraction < 0.4) await this.#submitReport(worker);
    else if (fraction < 0.75) await this.#stepTimer(worker);
    else if (fraction < 0.8) await this.#sendSosPosition(worker);
    else if (fraction < 0.9) await this.#stepSos(worker);
    else if (fraction < 0.96) await this.#addNote(random.pick(cluster.responders));
    else await this.#verifyReport(cluster.manager);
  }

  async closeEmergencies() {
    for (const phone of [...this.#openSosIds.keys()]) await this.#stepSos(phone);
    for (const phone of [...this.#openTimerIds.keys()]) await this.#stepTimer(phone);
  }

  #enqueue(phone, command, id, body, issuedAt = undefined) {
    this.writeCount += 1;
    return phone.session.outbox.enqueue(command, { params: { id }, body, issuedAt });
  }

  async #submitReport(phone) {
    const { recordId } = await this.#enqueue(
      phone,
      incidentCommands.reportIncident,
      randomUUID(),
      this.cluster.org.buildReport(),
    );
    this.ledger.reportIds.push(recordId);
  }

  async #verifyReport(phone) {
    const id = this.ledger.reportIds[this.ledger.verifiedIds.length];
    if (!phone.view.get('incident', id)) return;
    this.ledger.verifiedIds.push(id);
    await this.#enqueue(phone, incidentCommands.reviewIncident, id, { status: 'verified' });
  }

  async #startTimer(phone) {
    const id = randomUUID();
    this.#openTimerIds.set(phone, id);
    if (this.random.getFraction() < 0.1) {
      // Backdated, so that it is missed within two seconds of the real clock.
      const issuedAt = toTimestamp(
        phone.session.getServerTime() - 7 * MINUTE_MS + this.random.getInteger(2000),
      );
      this.ledger.overdueTimerIds.push(id);
      await this.#enqueue(phone, timerCommands.startTimer, id, { task: 'Overdue', minutes: 5 }, issuedAt);
    } else {
      this.ledger.extensionsByTimerId.set(id, 0);
      await this.#enqueue(phone, timerCommands.startTimer, id, { task: 'On time', minutes: 480 });
    }
  }

  async #stepTimer(phone) {
    const id = this.#openTimerIds.get(phone);
    const extensionCount = this.ledger.extensionsByTimerId.get(id);
    const isAwaitingExpiry = extensionCount === undefined && !phone.view.get('safetyTimer', id)?.progress;
    if (!id) {
      await this.#startTimer(phone);
    } else if (extensionCount < 2) {
      // Without extensionNumber, only the receipt keeps a repeat from extending twice.
      this.ledger.extensionsByTimerId.set(id, extensionCount + 1);
      await this.#enqueue(phone, timerCommands.updateTimer, id, { action: 'extend' });
    } else if (!isAwaitingExpiry) {
      this.#openTimerIds.delete(phone);
      await this.#enqueue(phone, timerCommands.updateTimer, id, { action: 'check_in' });
    }
  }

  async #stepSos(phone) {
    const openId = this.#openSosIds.get(phone);
    if (openId) {
      this.#openSosIds.delete(phone);
      this.ledger.resolvedSosIds.push(openId);
      await this.#enqueue(phone, sosCommands.updateSos, openId, { action: 'resolve' });
    } else {
      const { recordId } = await this.#enqueue(phone, sosCommands.raiseSos, randomUUID(), {
        lat: -1.3,
        lng: 36.8,
      });
      this.#openSosIds.set(phone, recordId);
      this.ledger.sosIds.push(recordId);
    }
  }

  async #sendSosPosition(phone) {
    const id = this.#openSosIds.get(phone);
    if (id)
      await this.#enqueue(phone, sosCommands.raiseSos, id, { lat: this.random.getFraction(), lng: 36.8 });
  }

  async #addNote(phone) {
    const sos = phone.view.get('sos', this.random.pick(this.ledger.sosIds.slice(-20)));
    if (!sos) return;
    const note = randomUUID();
    this.ledger.notes.push(note);
    await this.#enqueue(phone, emergencyCommands.updateEmergency, sos.progress.emergencyId, {
      action: 'note',
      note,
    });
  }
}
