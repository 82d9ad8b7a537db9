import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type SeriesName, type SettingsInput, listNumberSeries } from '../../../core/settings';
import { Button, FieldRow, NumberField, SectionTitle, TextField, joinDetails } from '../../components';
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
          (isExpanded || !isCreditSeries(name)) && <SeriesFields key={name} name={name} index={index} />,
      )}
      {!isExpanded && (
        <Button
          variant="text"
          icon="chevron-down"
          label={t('settings.numbering.saleCredit')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function SeriesFields({ name, index }: { name: SeriesName; index: number }): ReactNode {
  const { t } = useTranslation();
  const title = t(`settings.numbering.${name}`);
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <FieldRow>
        <TextField
          name={`numberSeries.${index}.prefix`}
          label={t('settings.prefix')}
          aria-label={joinDetails(title, t('settings.prefix'))}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NumberField
          name={`numberSeries.${index}.nextNumber`}
          label={t('settings.nextNumber')}
          aria-label={joinDetails(title, t('settings.nextNumber'))}
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}

function isCreditSeries(name: SeriesName): boolean {
  return name === 'saleCredit' || name === 'purchaseCredit';
}
