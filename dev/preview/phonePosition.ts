import {type Coordinates, getDoorway} from '@gate-finder/common/gates';

/** In the circle of tawaf, 30 m south of the Kaaba. */
const KAABA_COORDINATES: Coordinates = {lat: 21.422247, lng: 39.826182};
/** In Makkah, 2 km south of the Kaaba. */
const OUTSIDE_COORDINATES: Coordinates = {lat: 21.40453, lng: 39.826182};

export type DoorwayId = `${'mk' | 'md'}-${number}`;
export type PositionPreset = DoorwayId | 'kaaba' | 'outside' | 'noFix';
export type PhonePosition = PositionPreset | Coordinates;

export function resolveCoordinates(
  position: PhonePosition,
): Coordinates | null {
  switch (position) {
    case 'noFix':
      return null;
    case 'kaaba':
      return KAABA_COORDINATES;
    case 'outside':
      return OUTSIDE_COORDINATES;
    default: {
      const {lat, lng} =
        typeof position === 'string' ? getDoorway(position) : position;
      return {lat, lng};
    }
  }
}
