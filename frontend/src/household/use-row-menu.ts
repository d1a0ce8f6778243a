import { useCallback, useState } from 'react';

interface RowMenu {
  /** Stays set after the menu closes, so that its sheet can slide out. */
  rowId: string | null;
  isOpen: boolean;
  openMenu: (rowId: string) => void;
  closeMenu: () => void;
}

/** The state of the one menu that all rows of a list share. */
export function useRowMenu(): RowMenu {
  const [rowId, setRowId] = useState<string | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = useCallback((id: string) => {
    setRowId(id);
    setIsOpen(true);
  }, []);

  return { rowId, isOpen, openMenu, closeMenu: () => setIsOpen(false) };
}
