import type { Cloud } from './cloudTypes';

export const cloud: Cloud | null = null;
