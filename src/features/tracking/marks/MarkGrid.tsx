import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MARK_APPEARANCE } from '../../../components/shared/markAppearance';
import { TextEntrySheet } from '../../../components/shared/TextEntrySheet';
import { showToast } from '../../../components/ui';
import { formatCoordinate } from '../../../domain/position/positionText';
import { type MarkType, MAX_MARK_TEXT_LENGTH } from '../../../domain/walks/walk';
import { useServices } from '../../../hooks/useServices';
import { GridButton } from './GridButton';
import { type MarkPosition, useMarkPosition } from './useMarkPosition';
import { usePhotoButton } from './usePhotoButton';

export const MarkGrid = memo(function MarkGrid({ walkId }: { walkId: string }) {
  const { platform, recording } = useServices();
  const requestPosition = useMarkPosition();
  const { addPhotoAtPosition, photoSheets } = usePhotoButton(walkId);
  const [notePosition, setNotePosition] = useState<MarkPosition | null>(null);

  async function addMark(type: MarkType, position: MarkPosition, text: string | null = null) {
    const mark = { id: platform.cryptography.createUuid(), type, text, ...position };
    platform.haptics.playFeedback('impact');
    await recording.addMark(mark);
    showToast({
      message: type === 'note' ? 'Note added' : `${MARK_APPEARANCE[type].name} marked`,
      action: { label: 'Undo', onPress: () => recording.removeMark(mark) },
    });
  }

  function renderMarkButton(type: MarkType) {
    const appearance = MARK_APPEARANCE[type];
    const addMarkAtPosition = () => requestPosition(appearance.name, (position) => addMark(type, position));
    return <GridButton {...appearance} tone="accent" onPress={addMarkAtPosition} />;
  }

  return (
    <View>
      <View style={styles.grid}>
        {renderMarkButton('summit')}
        {renderMarkButton('viewpoint')}
        {renderMarkButton('hazard')}
        <GridButton
          {...MARK_APPEARANCE.note}
          tone="neutral"
          onPress={() => requestPosition('Note', setNotePosition)}
        />
        {renderMarkButton('gate')}
        {renderMarkButton('water')}
        {renderMarkButton('rest')}
        <GridButton name="Photo" icon="camera-outline" tone="neutral" onPress={addPhotoAtPosition} />
      </View>
      {photoSheets}
      {notePosition && (
        <TextEntrySheet
          draftKey="newNote"
          title="Add a note"
          message={`Pinned at ${formatCoordinate(notePosition)}. Type it, or use your keyboard’s microphone.`}
          label="Your note"
          maxLength={MAX_MARK_TEXT_LENGTH}
          isMultiline
          blankTextError="Type or dictate your note first."
          onSave={(text) => addMark('note', notePosition, text)}
          onClose={() => setNotePosition(null)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 } });
