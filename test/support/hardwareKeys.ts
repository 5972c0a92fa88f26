import { nodeCrypto } from '@dev/crypto/nodeCrypto';
import { nobleKeyDerivations } from '@dev/keys/nobleKeyDerivations';
import { SoftwareNfcReader } from '@dev/standIns/SoftwareNfcReader';
import { createSoftwareChip } from '@dev/standIns/softwareChip';
import { createKeyFiles } from '@modules/ssh-tunnel/keys';
import { createChipKeys } from '@modules/ssh-tunnel/keys/hardware/chipKeys';
import { MemoryStorage } from '@test/fakes/MemoryStorage';
import { createTestPorts } from './testPorts';

/** A phone whose chip and NFC reader a test can reach. */
export function createHardware() {
  const nfc = new SoftwareNfcReader();
  const chipStorage = new MemoryStorage();
  const chip = createSoftwareChip(chipStorage);
  const keyFiles = createKeyFiles(nodeCrypto, nobleKeyDerivations, nfc);
  return { nfc, chip, chipStorage, ports: createTestPorts({ keyFiles, chipKeys: createChipKeys(chip) }) };
}
