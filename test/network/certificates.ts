import { generate } from 'selfsigned';

export const SERVER_NAME = 'sales.example.test';
export const SERVER_ADDRESS = '127.0.0.1';

const DAY_MS = 24 * 60 * 60 * 1000;
const DNS_NAME = 2;
const IP_ADDRESS = 7;

type Options = Parameters<typeof generate>[1];

const daysFromNow = (days: number) => new Date(Date.now() + days * DAY_MS);

async function issue(commonName: string, options: Options): Promise<{ key: string; cert: string }> {
  const issued = await generate([{ name: 'commonName', value: commonName }], {
    keyType: 'ec',
    algorithm: 'sha256',
    notBeforeDate: daysFromNow(-10),
    ...options,
  });
  return { key: issued.private, cert: issued.cert };
}

function issueForServer(options: Options) {
  const altNames = [
    { type: DNS_NAME, value: SERVER_NAME },
    { type: DNS_NAME, value: '*.pool.example.test' },
    { type: IP_ADDRESS, ip: SERVER_ADDRESS },
  ];
  return issue(SERVER_NAME, { extensions: [{ name: 'subjectAltName', altNames }], ...options });
}

/** A fresh authority, and a server certificate for each way in which one can be right or wrong. */
export async function createCertificates() {
  const ca = await issue('Test authority', {
    extensions: [
      { name: 'basicConstraints', cA: true, critical: true },
      { name: 'keyUsage', keyCertSign: true, critical: true },
    ],
  });
  return {
    authority: ca.cert,
    valid: await issueForServer({ ca }),
    selfSigned: await issueForServer({}),
    expired: await issueForServer({ ca, notAfterDate: daysFromNow(-1) }),
    notYetValid: await issueForServer({ ca, notBeforeDate: daysFromNow(1) }),
    // What SQL Server before 2017 makes for itself when it is given none.
    fallback: await issue('SSL_Self_Signed_Fallback', { keyType: 'rsa', keySize: 1024, algorithm: 'sha1' }),
  };
}

export type Certificates = Awaited<ReturnType<typeof createCertificates>>;
