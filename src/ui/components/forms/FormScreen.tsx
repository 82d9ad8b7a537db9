import { FormikProvider, type FormikValues } from 'formik';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';
import { SPACING } from '../../theme';
import { Button } from '../base';
import { DoubleTapGuard } from '../dialogs';
import { Screen, type ScreenLayoutProps, ScrollContent } from '../screen';
import { type FieldView, FieldViewsContext } from './useFormField';
import { type ScreenFormOptions, useScreenForm } from './useScreenForm';

type FormScreenProps<Values, Result> = ScreenFormOptions<Values, Result> & Omit<ScreenLayoutProps, 'footer'>;

/** A full-screen form with a Save button, which scrolls to the first error and guards unsaved changes. */
export function FormScreen<Values extends FormikValues, Result>({
  schema,
  initialValues,
  onSubmit,
  onSaved,
  children,
  ...screenProps
}: FormScreenProps<Values, Result>): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<FieldView>(null);
  const [fieldViews] = useState(() => new Map<string, FieldView | null>());
  const { formik, submitForm, isSaved } = useScreenForm({ schema, initialValues, onSubmit, onSaved });

  async function saveForm(): Promise<void> {
    const invalidNames = await submitForm();
    const [, fieldView] = [...fieldViews].find(([name]) => invalidNames.includes(name)) ?? [];
    if (contentRef.current)
      fieldView?.measureLayout(contentRef.current, (_, y) =>
        scrollRef.current?.scrollTo({ y: y - SPACING.xxl }),
      );
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <>
          <Button label={t('common.save')} isDisabled={isSaved} onPress={saveForm} />
          {!formik.dirty && <DoubleTapGuard />}
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <View ref={contentRef} collapsable={false} style={{ gap: SPACING.md }}>
          <FormikProvider value={formik}>
            <FieldViewsContext value={fieldViews}>{children}</FieldViewsContext>
          </FormikProvider>
        </View>
      </ScrollContent>
    </Screen>
  );
}
