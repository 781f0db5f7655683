import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

/** Debian keeps the server's programs off the path. */
const DEBIAN = '/usr/lib/postgresql';
const installed = existsSync(DEBIAN) ? readdirSync(DEBIAN).map((version) => path.join(DEBIAN, version, 'bin')) : [];
const env = { PATH: [process.env.PATH, ...installed].join(path.delimiter), LC_ALL: 'C' };

/** PostgreSQL refuses to run as root. */
async function clusterOwner() {
  if (process.getuid() !== 0) return undefined;
  const idOf = async (flag) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

async function freePort() {
  const probe = createServer();
  await once(probe.listen(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a PostgreSQL of the caller's own, which it is free to crash. */
export async function startCluster() {
  const folder = mkdtempSync(path.join(tmpdir(), 'tintkeep-cluster-'));
  const [owner, port] = [await clusterOwner(), await freePort()];
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const tool = (name, ...args) => run(name, ['-D', path.join(folder, 'data'), ...args], { ...owner, env, cwd: folder });
  const control = (...args) => tool('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k ''`, ...args);

  await tool('initdb', '--username=tintkeep', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await control('start');
  return {
    url: `postgres://tintkeep@127.0.0.1:${port}/postgres`,
    /** `immediate` is a crash: the next start recovers from the write-ahead log. */
    restart: (mode) => control('restart', '--mode', mode),
    remove: () => control('stop', '--mode', 'immediate').finally(() => rmSync(folder, { recursive: true })),
  };
}
