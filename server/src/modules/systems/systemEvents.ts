import type { NewEvent } from '../events/append.js';

/** `description` completes a sentence that starts with the system's name. */
export function createSystemEvent(
  type: 'system_offline' | 'system_online' | 'system_changed',
  system: { id: string; name: string; addressText: string },
  description: string,
): NewEvent {
  return {
    type,
    systemId: system.id,
    title: `${system.name} ${description}`,
    body: system.addressText,
  };
}
