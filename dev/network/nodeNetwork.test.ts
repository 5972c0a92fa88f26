import type { Network } from '@core/ports/network';
import { type Certificates, createCertificates } from '@test/network/certificates';
import { describeSocketContract } from '@test/network/socketContract';
import { describeTlsContract } from '@test/network/tlsContract';
import { createNodeNetwork } from './nodeNetwork';

let certificates: Certificates;
let network: Network;

beforeAll(async () => {
  certificates = await createCertificates();
  network = createNodeNetwork({ trustedCertificates: [certificates.authority] });
});

describeSocketContract(() => network);
describeTlsContract(
  () => network,
  () => certificates,
);
