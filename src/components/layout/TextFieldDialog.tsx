import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useEffect } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo, TextInput, type TextInputProps, View } from 'react-native';
import { object, type StringSchema } from 'yup';

import { describeWriteFailure } from '@/constants/text';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import { createStylesHook } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';

interface TextFieldFormProps {
  label: string;
  hint: string;
  initialText: string;
  schema: StringSchema<string>;
  keyboardType?: TextInputProps['keyboardType'];
  /** Called only for valid, changed text. If it rejects, the form stays open and keeps the text. */
  onSave: (text: string) => Promise<void>;
  onClose: () => void;
}

export function TextFieldDialog({
  title,
  ...formProps
}: TextFieldFormProps & { title: string }): ReactElement {
  // The form's state lives inside the dialog's portal: passing each keystroke through it moves the caret.
  return (
    <Dialog title={title} onDismiss={formProps.onClose}>
      <TextFieldForm {...formProps} />
    </Dialog>
  );
}

function TextFieldForm({
  label,
  hint,
  initialText,
  schema,
  keyboardType,
  onSave,
  onClose,
}: TextFieldFormProps): ReactElement {
  const styles = useStyles();
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { text: initialText },
    resolver: yupResolver(object({ text: schema })),
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const errorMessage = fieldState.error?.message;

  useEffect(() => {
    if (errorMessage) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  const submitForm = handleSubmit(async ({ text }) => {
    try {
      if (text !== initialText) await onSave(text);
      onClose();
    } catch {
      setError('text', { message: describeWriteFailure('save that') });
    }
  });

  return (
    <>
      <View style={styles.field}>
        <AppText variant="bodyStrong">{label}</AppText>
        <TextInput
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => submitForm()}
          keyboardType={keyboardType}
          enterKeyHint="done"
          submitBehavior="submit"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          style={[styles.input, fieldState.invalid && styles.invalidInput]}
        />
        <AppText color={errorMessage ? 'errorText' : 'textSecondary'}>{errorMessage ?? hint}</AppText>
      </View>
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Save" isLoading={formState.isSubmitting} onPress={submitForm} />
      </ButtonRow>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6, marginBottom: SPACING.xs },
  input: {
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.muted,
    color: colors.text,
    fontSize: 16,
  },
  invalidInput: { borderColor: colors.errorText },
}));
