import { useEffect } from 'react';

import { useServices } from '../../infrastructure/services';

/**
 * Deletes temporary files on mount and on unmount. An export cannot be deleted when the share sheet
 * closes, because on Android the receiving app opens it after that.
 */
export function useTemporaryFileCleanup(): void {
  const { documents } = useServices();
  useEffect(() => {
    void documents.deleteTemporaryFiles();
    return () => void documents.deleteTemporaryFiles();
  }, [documents]);
}
