import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Chip, Dialog, Row } from '../../components';

interface YearsChipProps {
  options: readonly number[];
  value: readonly number[];
  onChange: (years: number[]) => void;
}

export function YearsChip({ options, value, onChange }: YearsChipProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function toggleYear(toggledYear: number): void {
    const years = options.filter((year) => value.includes(year) !== (year === toggledYear));
    if (years.length > 0) onChange(years);
  }

  return (
    <>
      <Chip hasMenu isSelected label={value.join(', ')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Dialog
          title={t('statistics.years')}
          onDismiss={closeDialog}
          buttons={<Button variant="text" label={t('common.done')} onPress={closeDialog} />}
        >
          <Row style={styles.years}>
            {options.map((year) => (
              <Chip
                key={year}
                label={String(year)}
                isSelected={value.includes(year)}
                onPress={() => toggleYear(year)}
              />
            ))}
          </Row>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ years: { flexWrap: 'wrap', rowGap: 0 } });
