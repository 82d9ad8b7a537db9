import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SettingsInput, listNumberSeries } from '../../../core/settings';
import { Button, FieldRow, NumberField, TextField } from '../../components';
import { useDatabaseQuery } from '../../hooks';

/** A credit note series stays hidden until it has issued a number or has an error, or the trader asks for it. */
export function NumberSeriesFields(): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormikContext<SettingsInput>();
  const { data: seriesList = [] } = useDatabaseQuery(listNumberSeries);
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenIndexes = seriesList.flatMap(({ name, lastIssuedNumber }, index) =>
    !isExpanded && name.endsWith('Credit') && lastIssuedNumber === 0 ? [index] : [],
  );
  if (hiddenIndexes.some((index) => errors.numberSeries?.[index])) setIsExpanded(true);

  return (
    <>
      {seriesList.map(
        ({ name }, index) =>
          !hiddenIndexes.includes(index) && (
            <FieldRow key={name}>
              <TextField
                name={`numberSeries.${index}.prefix`}
                label={t(`settings.prefix.${name}`)}
                autoCapitalize="characters"
                autoCorrect={false}
              />
              <NumberField
                name={`numberSeries.${index}.nextNumber`}
                label={t(`settings.nextNumber.${name}`)}
                inputMode="numeric"
              />
            </FieldRow>
          ),
      )}
      {hiddenIndexes.length > 0 && (
        <Button
          variant="text"
          label={t('fulfilment.creditNote.showNumbering')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
