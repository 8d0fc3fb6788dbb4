import type { EventName } from '@/protocol/events';

export function reportUsage(name: EventName): void {
  void name;
}
