import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './src/infrastructure/database/schema',
  out: './migrations',
  breakpoints: false,
});
