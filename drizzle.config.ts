import { defineConfig } from 'drizzle-kit';

export default defineConfig({ dialect: 'sqlite', driver: 'expo', schema: './db/tables.ts', out: './db/migrations' });
