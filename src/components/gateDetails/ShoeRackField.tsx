import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SHOE_RACK_LENGTH, parseShoeRack} from '../../model/shoeRack';
import {TextField} from '../TextField';

interface ShoeRackFieldProps {
  initialValue: string;
  /** Called on each keystroke that leaves a valid value. */
  onChange(shoeRack: string): void;
}

export function ShoeRackField({
  initialValue,
  onChange,
}: ShoeRackFieldProps): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState(initialValue);

  function handleChangeText(newText: string): void {
    setText(newText);
    const shoeRack = parseShoeRack(newText);
    if (shoeRack !== null) {
      onChange(shoeRack);
    }
  }

  return (
    <TextField
      label={t('gates.shoeRackLabel')}
      value={text}
      autoCorrect={false}
      autoCapitalize="characters"
      errorMessage={
        parseShoeRack(text) === null
          ? t('gates.shoeRackTooLong', {limit: MAX_SHOE_RACK_LENGTH})
          : undefined
      }
      onChangeText={handleChangeText}
    />
  );
}
