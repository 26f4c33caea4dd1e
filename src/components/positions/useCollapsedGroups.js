import { useCallback, useState } from 'react';

const omitId = (ids, omittedId) =>
  new Set([...ids].filter(id => id !== omittedId));

export const useCollapsedGroups = () => {
  const [collapsedIds, setCollapsedIds] = useState(() => new Set());

  const toggleGroup = useCallback(
    groupId =>
      setCollapsedIds(ids =>
        ids.has(groupId) ? omitId(ids, groupId) : new Set(ids).add(groupId),
      ),
    [],
  );

  const expandGroup = groupId =>
    setCollapsedIds(ids => (ids.has(groupId) ? omitId(ids, groupId) : ids));

  return { collapsedIds, toggleGroup, expandGroup };
};
