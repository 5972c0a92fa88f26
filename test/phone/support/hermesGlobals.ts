// Runs on the Hermes VM. A vector imports it first, so that these globals are there when its other imports load.
import { Buffer } from 'buffer';

const { AbortController, AbortSignal } = require('abort-controller/dist/abort-controller');
const { TextDecoder } = require('expo/src/winter/TextDecoder');

// What React Native, Expo and packages/setup add on a phone.
Object.assign(globalThis, { AbortController, AbortSignal, Buffer, TextDecoder, queueMicrotask: setImmediate });

// React Native's clearTimeout takes undefined, and the VM's does not.
const clearTimer = clearTimeout;
globalThis.clearTimeout = (timer) => typeof timer === 'number' && clearTimer(timer);

// What the phone's Hermes has and this older one lacks.
Object.assign(globalThis, {
  atob: (base64: string) => Buffer.from(base64, 'base64').toString('latin1'),
  btoa: (binary: string) => Buffer.from(binary, 'latin1').toString('base64'),
  Intl: {
    NumberFormat: class {
      format = String;
    },
  },
  TextEncoder: class {
    encode = (text: string) => new Uint8Array(Buffer.from(text));
  },
});
for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  Object.defineProperty(prototype, 'at', {
    value(index: number) {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
