import { cpSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const outdir = path.resolve(process.argv[2] ?? path.join(__dirname, 'dist'));

buildSync({
  absWorkingDir: __dirname,
  entryPoints: ['main.ts', 'promo.ts', 'epoch.ts'],
  tsconfig: 'tsconfig.json',
  outdir,
  outExtension: { '.js': '.cjs' },
  bundle: true,
  platform: 'node',
  target: 'node20',
  keepNames: true,
  loader: { '.node': 'copy' },
});
cpSync(path.join(__dirname, 'db/migrations'), path.join(outdir, 'migrations'), { recursive: true });
