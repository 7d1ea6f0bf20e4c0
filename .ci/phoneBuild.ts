import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkNativeProjects } from './nativeProjects';
import { checkBundles } from './phoneBundles';

const scratch = mkdtempSync(path.join(tmpdir(), 'eight-bells-phone-'));
try {
  checkNativeProjects(path.join(scratch, 'project'));
  checkBundles(path.join(scratch, 'bundles'));
} finally {
  rmSync(scratch, { recursive: true });
}
