import type {PropertyType, RoomType} from '@heemfolio/contract';
import type {DraftRoom} from '../types/draft.types';

const USUAL_ROOMS: Record<PropertyType, RoomType[]> = {
  apartment: [
    'living_room',
    'kitchen',
    'bedroom',
    'bathroom',
    'exterior',
    'cellar',
    'garage',
    'other',
  ],
  house: [
    'exterior',
    'living_room',
    'kitchen',
    'bedroom',
    'bathroom',
    'utility',
    'cellar',
    'attic',
    'garage',
    'other',
  ],
  commercial: ['exterior', 'office', 'hallway', 'utility', 'cellar', 'garage', 'other'],
  land: ['plot'],
};

const OFTEN_SEVERAL: RoomType[] = ['bedroom', 'bathroom', 'office', 'other'];

export function suggestedRooms(type: PropertyType | null, rooms: readonly DraftRoom[]): RoomType[] {
  return USUAL_ROOMS[type ?? 'house'].filter(
    roomType => OFTEN_SEVERAL.includes(roomType) || rooms.every(room => room.roomType !== roomType),
  );
}

/** `Bedroom`, then `Bedroom 2`. */
export function freeRoomName(name: string, rooms: readonly Pick<DraftRoom, 'name'>[]): string {
  const taken = new Set(rooms.map(room => room.name));
  let free = name;
  for (let number = 2; taken.has(free); number++) {
    free = `${name} ${number}`;
  }
  return free;
}
