import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/TextField';
import { MAX_CAPTION_LENGTH } from '../../services/outbox/reportRules';
import { limitCaption } from '../../services/photos/photoRules';

interface CaptionFieldProps {
  initialCaption: string;
  isReadOnly: boolean;
  onChange: (caption: string) => void;
}

export function CaptionField({ initialCaption, isReadOnly, onChange }: CaptionFieldProps) {
  const [caption, setCaption] = useState(initialCaption);

  function changeCaption(text: string) {
    const nextCaption = limitCaption(text);
    setCaption(nextCaption);
    onChange(nextCaption);
  }

  return (
    <TextField
      label="Caption (optional)"
      hint={`${caption.length}/${MAX_CAPTION_LENGTH}`}
      placeholder="What does this photo show?"
      value={caption}
      onChangeText={changeCaption}
      maxLength={MAX_CAPTION_LENGTH}
      readOnly={isReadOnly}
      multiline
      returnKeyType="done"
      submitBehavior="blurAndSubmit"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { maxHeight: 86 },
});
