import type {Category, Colour} from '@gate-finder/common/api';
import {findDoorway, type MosqueId} from '@gate-finder/common/gates';
import type {TFunction} from 'i18next';
import {formatDoorwayLabel} from './formatGate';
import {items as englishItems} from './locales/en/items';

type TranslatedErrorCode = keyof typeof englishItems.errors;

/** Returns "Shoes · Black". */
export function formatItemTitle(
  t: TFunction,
  {category, colour}: {category: Category; colour: Colour},
): string {
  return `${t(`items.category.${category}`)} · ${t(`items.colour.${colour}`)}`;
}

/** Returns "King Fahd Gate 79", or the mosque's name when the gate is unset or unknown. */
export function formatItemGate(
  t: TFunction,
  {mosqueId, doorwayId}: {mosqueId: MosqueId; doorwayId?: string | null},
): string {
  const doorway = doorwayId && findDoorway(doorwayId);
  return doorway
    ? formatDoorwayLabel(t, doorway)
    : t(`gates.mosque.${mosqueId}`);
}

function isTranslatedErrorCode(code: string): code is TranslatedErrorCode {
  return Object.keys(englishItems.errors).includes(code);
}

/** Translates a form's or the server's error code. A newer server may send an unknown one. */
export function formatPostError(t: TFunction, code = ''): string {
  return t(`items.errors.${isTranslatedErrorCode(code) ? code : 'unknown'}`);
}
