import type {Language} from '@gate-finder/common/api';

interface PluralCategories {
  ar: 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
  en: 'one' | 'other';
  ur: 'one' | 'other';
  id: 'other';
  tr: 'one' | 'other';
}

type TranslatedKey<
  Key,
  Target extends Language,
> = Key extends `${infer Stem}_${PluralCategories['en']}`
  ? `${Stem}_${PluralCategories[Target]}`
  : Key;

/** The keys of an English section, with each plural in all of `Target`'s forms. */
export type Translation<English, Target extends Language> = {
  [
    Key in keyof English as TranslatedKey<Key, Target>
  ]: English[Key] extends string ? string : Translation<English[Key], Target>;
};
