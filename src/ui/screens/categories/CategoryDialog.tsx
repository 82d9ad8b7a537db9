import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type CategoryInput, categorySchema, saveCategory } from '../../../core/products';
import { FormDialog, TextField } from '../../components';
import { useStore } from '../../hooks';

interface CategoryDialogProps {
  initialValues: CategoryInput;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategoryDialog({ initialValues, onSaved, onClose }: CategoryDialogProps): ReactNode {
  const { t } = useTranslation();
  const store = useStore();
  return (
    <FormDialog
      title={t(initialValues.id ? 'categories.rename' : 'categories.newCategory')}
      schema={categorySchema}
      initialValues={initialValues}
      onSubmit={(values) => store.runCommand(saveCategory, values).then(onSaved)}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} autoFocus />
    </FormDialog>
  );
}
