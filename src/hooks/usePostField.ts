import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {formatPostError} from '../i18n/formatItem';
import type {FoundFormValues, LostFormValues} from '../model/items/postForms';

type PostFormValues = Omit<FoundFormValues, 'doorwayId'> & LostFormValues;

interface PostField<Value> {
  /** Undefined until the user has chosen. */
  value: Value | undefined;
  errorMessage: string | undefined;
  setValue(value: Value): void;
}

/** One field of the enclosing `PostForm`, with its error translated. */
export function usePostField<Name extends keyof PostFormValues>(
  name: Name,
): PostField<PostFormValues[Name]> {
  const {t} = useTranslation();
  const {field, fieldState} = useController({name});
  return {
    value: field.value,
    errorMessage:
      fieldState.error && formatPostError(t, fieldState.error.message),
    setValue: field.onChange,
  };
}
