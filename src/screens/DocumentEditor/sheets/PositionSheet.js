import { useState } from 'react';
import { getTypeNoun } from '../../../features/documents/documentTypes';
import { GroupSheet } from './GroupSheet';
import { ItemSheet } from './ItemSheet';
import { TextLineSheet } from './TextLineSheet';

const LINE_SHEETS = { item: ItemSheet, text: TextLineSheet };

/** Edits `position`, or adds it if the draft does not contain it yet. */
export const PositionSheet = ({ editor, position, onClose }) => {
  const KindSheet = LINE_SHEETS[position.kind] ?? GroupSheet;
  const [isNew] = useState(
    () => !editor.positions.some(({ id }) => id === position.id),
  );

  const savePosition = async changedPosition => {
    await editor.savePositions([changedPosition]);
    onClose();
  };

  return (
    <KindSheet
      editor={editor}
      position={position}
      isNew={isNew}
      submitLabel={
        isNew ? `Add to ${getTypeNoun(editor.document.type)}` : 'Save'
      }
      onSave={savePosition}
      onClose={onClose}
    />
  );
};
