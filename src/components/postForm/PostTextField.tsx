import {MAX_DESCRIPTION_LENGTH, MAX_NOTE_LENGTH} from '@gate-finder/common/api';
import {countCharacters} from '@gate-finder/common/text';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePostField} from '../../hooks/usePostField';
import {isolateLeftToRight} from '../../i18n/bidi';
import {TextField} from '../TextField';

const MAX_LENGTHS = {
  note: MAX_NOTE_LENGTH,
  description: MAX_DESCRIPTION_LENGTH,
};

interface PostTextFieldProps {
  name: keyof typeof MAX_LENGTHS;
}

/** Counts characters and reports an excess, since `maxLength` would cut pasted text. */
export function PostTextField({name}: PostTextFieldProps): ReactElement {
  const {t} = useTranslation();
  const {value = '', errorMessage, setValue} = usePostField(name);
  const counter = `${countCharacters(value.trim())}/${MAX_LENGTHS[name]}`;
  return (
    <TextField
      label={t(`items.form.${name}Label`)}
      hint={`${isolateLeftToRight(counter)} · ${t(`items.form.${name}Hint`)}`}
      errorMessage={errorMessage}
      multiline
      // iOS leaves a multiline input behind the keyboard if it scrolls itself.
      scrollEnabled={false}
      value={value}
      onChangeText={setValue}
    />
  );
}
