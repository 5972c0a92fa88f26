import type { Network } from '@core/ports/network';
import { HandleNetwork } from '@modules/device-net/src/handleNetwork';
import { type Certificates, createCertificates } from '@test/network/certificates';
import { describeSocketContract } from '@test/network/socketContract';
import { describeTlsContract } from '@test/network/tlsContract';
import { startJvmDeviceNet } from './deviceNet/jvmDeviceNet';

describe('device-net in Kotlin', () => {
  let certificates: Certificates;
  let jvm: ReturnType<typeof startJvmDeviceNet>;
  let network: Network;

  beforeAll(async () => {
    certificates = await createCertificates();
    jvm = startJvmDeviceNet(certificates.authority);
    network = new HandleNetwork(jvm.deviceNet);
  });

  afterAll(() => jvm?.stop());

  describeSocketContract(() => network);
  describeTlsContract(
    () => network,
    () => certificates,
  );
});
