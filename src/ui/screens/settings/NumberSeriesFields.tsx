import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SeriesName, type SettingsInput, listNumberSeries } from '../../../core/settings';
import { Button, FieldRow, NumberField, TextField } from '../../components';
import { useDatabaseQuery } from '../../hooks';

/** The credit note series stay hidden until one has issued a number or has an error, or the trader asks for them. */
export function NumberSeriesFields(): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormikContext<SettingsInput>();
  const { data: seriesList = [] } = useDatabaseQuery(listNumberSeries);
  const [isExpanded, setIsExpanded] = useState(false);
  const isCreditSeriesRelevant = seriesList.some(
    ({ name, lastIssuedNumber }, index) =>
      isCreditSeries(name) && (lastIssuedNumber > 0 || errors.numberSeries?.[index]),
  );
  if (isCreditSeriesRelevant && !isExpanded) setIsExpanded(true);

  return (
    <>
      {seriesList.map(
        ({ name }, index) =>
          (isExpanded || !isCreditSeries(name)) && (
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
      {!isExpanded && (
        <Button
          variant="text"
          label={t('fulfilment.creditNote.showNumbering')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function isCreditSeries(name: SeriesName): boolean {
  return name === 'saleCredit' || name === 'purchaseCredit';
}
