#!/usr/bin/env node
import { readConfig } from './config';
import { serve } from './serve';

try {
  const { services } = await serve(readConfig(process.env));
  console.log(`Back office is running at ${services.publicUrl()}`);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
