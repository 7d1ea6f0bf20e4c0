import type { Device } from '../services/device';
import { runtime } from '../services/runtime';

export const useDevice = (): Device => runtime().device;
