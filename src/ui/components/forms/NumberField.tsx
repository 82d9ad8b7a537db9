import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type AppError, getCurrencyScale } from '../../../core/lib';
import { type NumberText, useNumberText } from '../../hooks';
import { translateError } from '../../i18n';
import { Chip, Row, Text } from '../base';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

/** Accepts a comma or a dot, and asks where the text could also mean thousands. */
export function NumberField({
  minDecimalCount,
  ...props
}: TextFieldProps & { minDecimalCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField<string>(props.name);
  const numberText = useNumberText(value, setValue, minDecimalCount);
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

export function MoneyField({ currency, ...props }: TextFieldProps & { currency: string }): ReactNode {
  return <NumberField {...props} suffix={currency} minDecimalCount={getCurrencyScale(currency)} />;
}

interface NumberFeedbackProps {
  numberText: NumberText;
  error: AppError | null | undefined;
}

/** The error and the choices of a number that is typed in a list row, outside a field's frame. */
export function NumberFeedback({ numberText, error }: NumberFeedbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {translateError(t, error)}
        </Text>
      )}
      <NumberChoices {...numberText} />
    </>
  );
}

function NumberChoices({ choices, changeText }: NumberText): ReactNode {
  if (choices.length === 0) return null;
  return (
    <Row>
      {choices.map((choice) => (
        <Chip key={choice} label={choice} onPress={() => changeText(choice)} />
      ))}
    </Row>
  );
}
