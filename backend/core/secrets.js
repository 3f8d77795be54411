import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const SECRET_FILE = 'secret.key';

export const randomToken = () => randomBytes(32).toString('base64url');

function readOrMakeSecret(dataDir) {
  const file = path.join(dataDir, SECRET_FILE);
  if (!fs.existsSync(file)) {
    // Linking a finished file lets processes that start together agree on one secret.
    const draft = `${file}.${randomToken()}`;
    fs.writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      fs.linkSync(draft, file);
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    } finally {
      fs.rmSync(draft);
    }
  }
  return fs.readFileSync(file, 'utf8').trim();
}

/** Everything keyed by the installation's one secret, which is made at first start. */
export function loadSecrets(dataDir) {
  const secret = readOrMakeSecret(dataDir);
  const keyFor = (purpose) => Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));
  const [digestKey, sealKey] = [keyFor('digest'), keyFor('seal')];
  return {
    accessTokenKey: keyFor('access token'),

    /** A keyed hash. `purpose` keeps the hashes of different things apart. */
    digest: (purpose, data) => createHmac('sha256', digestKey).update(`${purpose}\n`).update(data).digest('base64url'),

    seal(text) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', sealKey, nonce);
      const sealed = Buffer.concat([cipher.update(text, 'utf8'), cipher.final()]);
      return Buffer.concat([nonce, cipher.getAuthTag(), sealed]).toString('base64url');
    },

    open(sealed) {
      const bytes = Buffer.from(sealed, 'base64url');
      const decipher = createDecipheriv('aes-256-gcm', sealKey, bytes.subarray(0, 12), { authTagLength: 16 });
      decipher.setAuthTag(bytes.subarray(12, 28));
      return Buffer.concat([decipher.update(bytes.subarray(28)), decipher.final()]).toString('utf8');
    },
  };
}
