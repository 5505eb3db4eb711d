import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import { Button, Sheet, TextField, useSheet } from '../ui';

type Props = {
  /** Identifies the text, so that reopening the sheet after the PIN lock restores what was typed. */
  draftKey: string;
  title: string;
  message?: string;
  label: string;
  initialText?: string;
  maxLength: number;
  isMultiline?: boolean;
  /** The error for blank text. Without it, blank text is saved as ''. */
  blankTextError?: string;
  /** Receives trimmed text. If it rejects, the sheet stays open with the text and an error. */
  onSave: (text: string) => Promise<unknown>;
  onClose: () => void;
};

/** A sheet that edits one piece of text. Once the text has changed, only its buttons close it. */
export function TextEntrySheet(props: Props) {
  const { draftKey, title, message, label, initialText = '', maxLength, isMultiline, blankTextError } = props;
  const { textDrafts } = useServices();
  const text = useStore(textDrafts, (drafts) => drafts[draftKey] ?? initialText);
  const sheet = useSheet(() => {
    textDrafts.setState({ [draftKey]: undefined });
    props.onClose();
  });
  const [error, setError] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const isEdited = text !== initialText;

  function changeText(nextText: string) {
    textDrafts.setState({ [draftKey]: nextText });
    setError(null);
  }

  async function saveText() {
    const trimmedText = text.trim();
    if (trimmedText === '' && blankTextError) return setError(blankTextError);

    setIsSaving(true);
    try {
      await props.onSave(trimmedText);
    } catch {
      setIsSaving(false);
      return setError('That couldn’t be saved. Free some space on your phone and try again.');
    }
    await sheet.close();
  }

  return (
    <Sheet controller={sheet} title={title} message={message} isDismissible={!isEdited}>
      <TextField
        autoFocus
        label={label}
        value={text}
        error={error}
        maxLength={maxLength}
        multiline={isMultiline}
        returnKeyType={isMultiline ? 'default' : 'done'}
        onChangeText={changeText}
        onSubmitEditing={isMultiline ? undefined : saveText}
      />
      <Button label="Save" isBusy={isSaving} onPress={saveText} />
      <Button label={isEdited ? 'Discard changes' : 'Cancel'} variant="outline" onPress={sheet.close} />
    </Sheet>
  );
}
