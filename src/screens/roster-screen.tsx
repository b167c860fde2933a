import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { FirstNameQuestion } from '@/components/roster/first-name-question';
import {
  parseRoster,
  type FirstNameChoice,
  type RosterResult,
} from '@/components/roster/parse-roster';
import { RosterPreview } from '@/components/roster/roster-preview';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useEditorExit } from '@/hooks/use-editor-exit';
import type { ScreenProps } from '@/navigation/routes';

export function RosterScreen({ route: { params } }: ScreenProps<'Roster'>) {
  const initialText = params?.text ?? '';
  const [text, setText] = useState(initialText);
  const [result, setResult] = useState<RosterResult | null>(null);
  const exitEditor = useEditorExit(text !== initialText || result?.kind === 'roster');
  const editText = () => setResult(null);

  function previewRoster(choice?: FirstNameChoice) {
    Keyboard.dismiss();
    setResult(parseRoster(text, choice));
  }

  if (result?.kind === 'roster')
    return (
      <RosterPreview
        roster={result}
        initialAge={params?.age}
        onEditText={editText}
        onSaved={exitEditor}
      />
    );
  if (result?.kind === 'question') {
    return (
      <Screen title="Check the roster">
        <FirstNameQuestion exampleParts={result.exampleParts} onAnswer={previewRoster} />
        <Button variant="link" label="Edit the text" onPress={editText} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Paste a roster"
      footer={<Button label="Preview" onPress={() => previewRoster()} />}
    >
      {result ? (
        <FieldError message={result.message} />
      ) : (
        <Text color="mutedText">
          Copy names from a note, a message or a spreadsheet. You’ll check them before anything is
          saved.
        </Text>
      )}
      <TextField
        label="Names"
        multiline
        placeholder={'Sunflower Room:\nMila, 4\nTheo, 5\nAmir'}
        autoCapitalize="words"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      <Notice
        icon="lock-closed"
        message="The text stays on this phone. Only what you see in the preview is saved."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ input: { height: 240 } });
