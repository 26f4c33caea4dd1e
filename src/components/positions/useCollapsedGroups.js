import { useCallback, useState } from 'react';

const omitIds = (ids, omittedIds) =>
  omittedIds.some(id => ids.has(id))
    ? new Set([...ids].filter(id => !omittedIds.includes(id)))
    : ids;

export const useCollapsedGroups = () => {
  const [collapsedIds, setCollapsedIds] = useState(() => new Set());

  const toggleGroup = useCallback(
    groupId =>
      setCollapsedIds(ids =>
        ids.has(groupId) ? omitIds(ids, [groupId]) : new Set(ids).add(groupId),
      ),
    [],
  );

  return {
    collapsedIds,
    toggleGroup,
    expandGroups: groupIds => setCollapsedIds(ids => omitIds(ids, groupIds)),
    setCollapsedGroups: groupIds => setCollapsedIds(new Set(groupIds)),
  };
};
