import { bytesToHex, randomBytes } from '@noble/ciphers/utils.js';
import { CARD_STATUS, CardStatusError, requireCondition } from './CardStatusError.js';
import { APPLICATION_COMMANDS, CARD_LEVEL } from './applicationCommands.js';
import { FILE_COMMANDS } from './fileCommands.js';

// Nothing in this directory imports the backend's protocol code, so the two cannot share a mistake.

/** By instruction: `{ headerLength, mode or getMode(chip, header), hasPayload, run }`. */
const COMMANDS = { ...APPLICATION_COMMANDS, ...FILE_COMMANDS };

const CLASS_NOT_SUPPORTED = [0x6e, 0x00];

function createFactoryMemory() {
  const factoryKey = { algorithm: 'des', value: '00'.repeat(8), version: 0 };
  return {
    // Tells a clone from its original where the dev tools store cards.
    chipId: bytesToHex(randomBytes(8)),
    uid: `04${bytesToHex(randomBytes(6))}`,
    storageCode: 0x1a,
    freeByteCount: 8192,
    applications: { [CARD_LEVEL]: { keySettings: 0x0f, keys: [factoryKey], files: {} } },
  };
}

/** A MIFARE DESFire EV3 8K in software. Its `memory` is JSON, and defaults to a blank card's. */
export class CardEmulator {
  #chip;

  constructor(memory = {}, { createRandom = randomBytes } = {}) {
    this.#chip = { memory: { ...createFactoryMemory(), ...structuredClone(memory) }, createRandom };
    this.enterField();
  }

  get uid() {
    return this.#chip.memory.uid;
  }

  toJSON() {
    return structuredClone(this.#chip.memory);
  }

  /** Powers the card up: it has no selection, session or uncommitted write. */
  enterField() {
    this.#chip.application = this.#chip.memory.applications[CARD_LEVEL];
    this.#abortSession();
  }

  /** Returns a card with this one's UID, layout and file contents, and other keys. */
  createClone() {
    const memory = this.toJSON();
    delete memory.chipId;
    for (const key of Object.values(memory.applications).flatMap(({ keys }) => keys)) {
      key.value = bytesToHex(randomBytes(key.value.length / 2));
    }
    return new CardEmulator(memory);
  }

  /** Answers one ISO 7816-4 APDU. */
  transceive(apdu) {
    if (apdu[0] !== 0x90) return Uint8Array.from(CLASS_NOT_SUPPORTED);
    try {
      const data = this.#executeApdu(Uint8Array.from(apdu));
      const status = this.#chip.continuation ? CARD_STATUS.additionalFrame : CARD_STATUS.ok;
      return Uint8Array.of(...data, 0x91, status);
    } catch (error) {
      if (!(error instanceof CardStatusError)) throw error;
      this.#abortSession();
      return Uint8Array.of(0x91, error.status);
    }
  }

  #abortSession() {
    Object.assign(this.#chip, { session: null, continuation: null, uncommittedContent: new Map() });
  }

  #executeApdu(apdu) {
    const instruction = apdu[1];
    const data = apdu.slice(5, -1);
    requireCondition(apdu[4] === data.length, 'lengthError');
    const { continuation } = this.#chip;
    if (!continuation) return this.#executeCommand(instruction, data);
    requireCondition(instruction === CARD_STATUS.additionalFrame, 'commandAborted');
    this.#chip.continuation = null;
    return continuation(data);
  }

  #executeCommand(instruction, data) {
    const chip = this.#chip;
    const command = COMMANDS[instruction];
    requireCondition(command, 'illegalCommand');
    requireCondition(data.length >= command.headerLength, 'lengthError');
    const header = data.slice(0, command.headerLength);
    const body = data.slice(command.headerLength);
    const mode = command.mode ?? command.getMode(chip, header);
    const payload = chip.session?.unwrapCommand(mode, instruction, header, body) ?? body;
    requireCondition(command.hasPayload || payload.length === 0, 'lengthError');

    const response = command.run(chip, header, payload) ?? new Uint8Array();
    return chip.session?.wrapResponse(mode, response) ?? response;
  }
}
