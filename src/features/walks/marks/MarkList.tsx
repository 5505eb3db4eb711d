import { useState } from 'react';
import { MARK_APPEARANCE } from '../../../components/shared/markAppearance';
import { TextEntrySheet } from '../../../components/shared/TextEntrySheet';
import { ConfirmSheet, ListGroup, MenuSheet, Section, showToast } from '../../../components/ui';
import { type Mark, MAX_MARK_TEXT_LENGTH } from '../../../domain/walks/walk';
import { MarkRow } from './MarkRow';

type MarkActions = { onSave: (mark: Mark) => Promise<void>; onDelete: (mark: Mark) => Promise<void> };

function EditableMark({ mark, onSave, onDelete }: MarkActions & { mark: Mark }) {
  const [openSheet, setOpenSheet] = useState<'menu' | 'edit' | 'delete' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const isNote = mark.type === 'note';
  const typeName = isNote ? 'note' : 'mark';
  const editTitle = mark.text === null ? 'Add a note' : 'Edit note';

  function deleteMark() {
    onDelete(mark).catch(() =>
      showToast({ tone: 'error', message: `That ${typeName} couldn’t be deleted. Try again.` }),
    );
  }

  return (
    <>
      <MarkRow mark={mark} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <MenuSheet
          title={MARK_APPEARANCE[mark.type].name}
          items={[
            { title: editTitle, icon: 'create-outline', onSelect: () => setOpenSheet('edit') },
            {
              title: `Delete ${typeName}`,
              icon: 'trash-outline',
              isDestructive: true,
              onSelect: () => setOpenSheet('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'edit' && (
        <TextEntrySheet
          draftKey={mark.id}
          title={editTitle}
          label="Your note"
          initialText={mark.text ?? ''}
          maxLength={MAX_MARK_TEXT_LENGTH}
          isMultiline
          blankTextError={isNote ? 'Write something, or delete the note instead.' : undefined}
          onSave={(text) => onSave({ ...mark, text: text === '' ? null : text })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete this ${typeName}?`}
          message="It will be removed from this walk. This can’t be undone."
          confirmLabel={`Delete ${typeName}`}
          isDestructive
          onConfirm={deleteMark}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function MarkList({ marks, ...actions }: MarkActions & { marks: readonly Mark[] }) {
  if (marks.length === 0) return null;
  return (
    <Section title="Marks and notes">
      <ListGroup>
        {marks.map((mark) => (
          <EditableMark key={mark.id} mark={mark} {...actions} />
        ))}
      </ListGroup>
    </Section>
  );
}
