import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type NumberText, useNumberText } from '../../hooks';
import { Chip, Row } from '../base';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

/** Accepts a comma or a dot, and asks where the text could also mean thousands. */
export function NumberField(props: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<string>(props.name);
  const numberText = useNumberText(value, setValue);
  return (
    <View>
      <TextField
        inputMode="decimal"
        selectTextOnFocus
        {...props}
        value={numberText.text}
        onChangeText={numberText.changeText}
        error={numberText.choices.length > 0 ? t('errors.numberAmbiguous') : error}
      />
      <NumberChoices {...numberText} />
    </View>
  );
}

export function NumberChoices({ choices, changeText }: NumberText): ReactNode {
  if (choices.length === 0) return null;
  return (
    <Row>
      {choices.map((choice) => (
        <Chip key={choice} label={choice} onPress={() => changeText(choice)} />
      ))}
    </Row>
  );
}
