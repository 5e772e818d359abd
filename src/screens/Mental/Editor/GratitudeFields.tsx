import { useRef } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet, type TextInput } from 'react-native';

import { BorderlessInput } from '@/components/ui/BorderlessInput';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import {
  DEFAULT_TITLES,
  replaceGratitudeLine,
  splitGratitudeFields,
  type EntryText,
} from '@/rules/journal';

import { GratitudeLine } from './GratitudeLine';

const PLACEHOLDERS = ['Something small', 'Someone who helped', 'Something you did'];

export function GratitudeFields({ control }: { control: Control<EntryText> }) {
  const { value: body, onChange } = useController({ control, name: 'body' }).field;
  const inputRefs = useRef<(TextInput | null)[]>([]);
  return (
    <>
      <ScreenTitle
        title={DEFAULT_TITLES.gratitude}
        description="What are you glad of today? Small things count."
      />
      {splitGratitudeFields(body).map((line, index, lines) => {
        const isLast = index === lines.length - 1;
        return (
          <GratitudeLine key={index} index={index}>
            <BorderlessInput
              ref={(input) => {
                inputRefs.current[index] = input;
              }}
              label={`Good thing ${index + 1}`}
              placeholder={PLACEHOLDERS[index]}
              value={line}
              onChangeText={(text) => onChange(replaceGratitudeLine(body, index, text))}
              autoFocus={index === 0}
              enterKeyHint={isLast ? 'done' : 'next'}
              submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => inputRefs.current[index + 1]?.focus()}
              style={styles.input}
            />
          </GratitudeLine>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({ input: { paddingTop: 8, paddingBottom: 8 } });
