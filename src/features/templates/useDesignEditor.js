import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';
import { useUndoHistory } from '../../hooks/useUndoHistory';
import { buildOutline } from './blockOutline';
import {
  cloneBlock,
  findEntry,
  insertBlock,
  moveBlock,
  offsetLocation,
  removeBlock,
  replaceBlock,
} from './blockTree';

/** Holds an unsaved design with its undo history, selection and expanded blocks. */
export const useDesignEditor = initialDesign => {
  const {
    value: design,
    setValue,
    undo,
    redo,
    canUndo,
    canRedo,
  } = useUndoHistory(initialDesign);
  const [selectedId, setSelectedId] = useState(null);
  const [expandedIds, setExpandedIds] = useState([]);

  const selection = useMemo(
    () => findEntry(design, selectedId),
    [design, selectedId],
  );
  const rows = useMemo(
    () => buildOutline(design, id => expandedIds.includes(id)),
    [design, expandedIds],
  );

  const expandBlocks = ids =>
    setExpandedIds(current => [...new Set([...current, ...ids])]);
  const collapseBlock = blockId =>
    setExpandedIds(current => current.filter(id => id !== blockId));

  const revealBlock = (source, blockId) => {
    setSelectedId(blockId);
    expandBlocks(findEntry(source, blockId)?.ancestorIds ?? []);
  };

  const setDesign = (nextDesign, blockId = null) => {
    if (!isEqual(nextDesign, design)) {
      setValue(nextDesign);
    }
    revealBlock(nextDesign, blockId);
  };

  const addBlock = (block, location) => {
    setDesign(insertBlock(design, block, location), block.id);
    expandBlocks([block.id]);
  };

  return {
    design,
    rows,
    selection,
    canUndo,
    canRedo,
    undo,
    redo,
    setDesign,
    addBlock,
    selectBlock: blockId => revealBlock(design, blockId),
    toggleBlock: blockId =>
      expandedIds.includes(blockId)
        ? collapseBlock(blockId)
        : expandBlocks([blockId]),
    updateBlock: block => setDesign(replaceBlock(design, block), block.id),
    duplicateBlock: ({ block, location }) =>
      addBlock(cloneBlock(block), offsetLocation(location, 1)),
    deleteBlock: blockId => setDesign(removeBlock(design, blockId)),
    relocateBlock: (blockId, location) =>
      setDesign(moveBlock(design, blockId, location), blockId),
  };
};
