import { TaskQueue } from '@core/async/TaskQueue';
import { untilAborted } from '@core/ports/abort';
import { CulvertError } from '@core/ports/errors';
import { type NfcReader, pulledAway, type Transceive, tapCancelled } from '@core/ports/nfcReader';
import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

/** Android's default can be under a second, which is less than some keys take to sign. */
const ANSWER_TIMEOUT_MS = 5000;
/** Time to take the key away. Once the reader is released, Android opens the web address that many keys also offer. */
const RELEASE_DELAY_MS = 2000;

const REQUEST = {
  alertMessage: 'Hold your security key to the top of the phone.',
  isReaderModeEnabled: true,
  readerModeFlags: NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_NFC_B | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

/** The phone has one reader, and the library refuses a second request. */
const turns = new TaskQueue();

export const deviceNfcReader: NfcReader = {
  withCard(exchange, signal) {
    const result = turns.run(async () => {
      await startReader();
      if (signal?.aborted) throw tapCancelled();
      return untilAborted(waitForCard().then(exchange), signal, tapCancelled);
    });
    void turns.run(() => NfcManager.cancelTechnologyRequest({ delayMsAndroid: RELEASE_DELAY_MS }));
    return result.catch((error) => Promise.reject(explain(error)));
  },
};

async function startReader(): Promise<void> {
  if (!(await NfcManager.isSupported(NfcTech.IsoDep))) {
    throw new CulvertError('unsupported', 'This phone has no NFC.', {
      hint: 'Use a private key or a secure-chip key instead.',
    });
  }
  if (!(await NfcManager.isEnabled())) throw nfcOff();
  await NfcManager.start();
}

async function waitForCard(): Promise<Transceive> {
  await NfcManager.requestTechnology(NfcTech.IsoDep, REQUEST);
  if (Platform.OS === 'android') await NfcManager.setTimeout(ANSWER_TIMEOUT_MS);
  return transceive;
}

async function transceive(command: Uint8Array): Promise<Uint8Array> {
  try {
    return Uint8Array.from(await NfcManager.isoDepHandler.transceive([...command]));
  } catch (error) {
    throw error instanceof NfcError.UserCancel ? error : pulledAway(error);
  }
}

function explain(cause: unknown): CulvertError {
  if (cause instanceof CulvertError) return cause;
  if (cause instanceof NfcError.UserCancel) return tapCancelled();
  if (cause instanceof NfcError.RadioDisabled) return nfcOff();
  const hint = 'Try again, and move the key slowly over the top and back of the phone.';
  return new CulvertError('unreachable', 'No security key was read.', { hint, cause });
}

function nfcOff(): CulvertError {
  return new CulvertError('unreachable', 'NFC is off.', {
    hint: 'Turn it on in the phone’s Settings, then try again.',
  });
}
