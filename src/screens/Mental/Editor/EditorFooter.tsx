import { useFormState, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import { countWords, MAX_BODY_LENGTH, type EntryText } from '@/rules/journal';
import { countCharacters } from '@/rules/text';

interface EditorFooterProps {
  control: Control<EntryText>;
  isSaving: boolean;
  onSave: () => void;
}

/** The body's error is shown here, because the end of a long body is out of view. */
export function EditorFooter({ control, isSaving, onSave }: EditorFooterProps) {
  const body = useWatch({ control, name: 'body' });
  const { errors } = useFormState({ control });
  const excessCount = countCharacters(body.trim()) - MAX_BODY_LENGTH;
  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" isTabular>
          {formatCount(countWords(body), 'word')}
        </Text>
        {excessCount > 0 && (
          <ErrorText message={`${formatCount(excessCount, 'character')} too long`} />
        )}
        <ErrorText message={errors.body?.message ?? (errors.title && 'Shorten the title')} />
      </Column>
      <Button label="Save" isBusy={isSaving} onPress={onSave} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { minWidth: 120 } });
