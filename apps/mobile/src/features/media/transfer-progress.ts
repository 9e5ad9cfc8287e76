import { create } from 'zustand';

export interface TransferProgress {
  completedCount: number;
  totalCount: number;
}

/** A direction is null while no photo is being transferred in it. */
export const useTransferProgress = create<Record<'upload' | 'download', TransferProgress | null>>(
  () => ({ upload: null, download: null }),
);
