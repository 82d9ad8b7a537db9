import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../../core/lib';
import { useFeedback, usePlatform } from '../../hooks';
import { SPACING } from '../../theme';
import { Button, ButtonRow, Notice } from '../base';
import { LabelledInput } from '../forms';
import { KEEP_FOCUS_ON_SUBMIT } from './input-props';
import type { CameraStatus } from './useCameraStatus';

interface BarcodeEntryProps {
  cameraStatus: CameraStatus;
  onSubmit: (barcode: string) => unknown;
  onUseCamera: () => void;
}

/** Takes typed codes, one after another, and explains why the camera cannot be used where that is so. */
export function BarcodeEntry({ cameraStatus, onSubmit, onUseCamera }: BarcodeEntryProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = usePlatform().camera;
  const { showError } = useFeedback();
  const [text, setText] = useState('');

  async function submitBarcode(barcode: string): Promise<void> {
    setText('');
    if (barcode.trim()) await onSubmit(barcode);
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.entry}
      contentContainerStyle={styles.content}
    >
      {(cameraStatus === 'denied' || cameraStatus === 'unavailable') && (
        <Notice tone="warning" icon="camera-off-outline" text={t(`scanner.${cameraStatus}`)} />
      )}
      <LabelledInput
        {...KEEP_FOCUS_ON_SUBMIT}
        label={t('products.barcode')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={({ nativeEvent }) => void submitBarcode(nativeEvent.text).catch(showError)}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <ButtonRow>
        {cameraStatus === 'granted' && (
          <Button variant="tonal" grow={1} label={t('scanner.useCamera')} onPress={onUseCamera} />
        )}
        {cameraStatus === 'denied' && openSettings && (
          <Button variant="tonal" grow={1} label={t('scanner.openSettings')} onPress={openSettings} />
        )}
        <Button
          grow={1}
          label={t('scanner.submitCode')}
          isDisabled={!text.trim()}
          onPress={() => submitBarcode(text)}
        />
      </ButtonRow>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
