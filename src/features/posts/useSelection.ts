import { useState } from 'react';

const NO_IDS: ReadonlySet<string> = new Set();

/** A set of selected post ids, which is emptied when `scopeKey` changes. */
export function useSelection(scopeKey = '') {
  const [selection, setSelection] = useState({ scopeKey, ids: NO_IDS });
  if (selection.scopeKey !== scopeKey) {
    setSelection({ scopeKey, ids: NO_IDS });
  }

  return {
    selectedIds: selection.ids,
    replaceSelection: (ids: string[]) => setSelection({ scopeKey, ids: new Set(ids) }),
    toggleSelection: (id: string) =>
      setSelection(current => {
        const ids = new Set(current.ids);
        if (!ids.delete(id)) {
          ids.add(id);
        }
        return { ...current, ids };
      }),
  };
}
