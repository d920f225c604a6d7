import type { TFunction } from 'i18next';
import type { Services } from '../services/Services';
import type { DeviceStore } from './deviceStore';
import type { NoticeStore } from './noticeStore';
import type { RecordStorage } from './storage/recordStorage';

/** What every store may depend on. */
export interface StoreContext {
  services: Services;
  records: RecordStorage;
  t: TFunction;
  device: DeviceStore;
  notices: NoticeStore;
}

/** Resolves with false, after telling the user, when `write` rejects. */
export async function reportFailedWrite(
  { notices, t }: StoreContext,
  write: Promise<unknown>,
): Promise<boolean> {
  try {
    await write;
    return true;
  } catch {
    notices.getState().showError(t('common.saveFailed'));
    return false;
  }
}
