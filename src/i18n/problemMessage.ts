import { t } from 'i18next';
import { Problem } from '../../core/contract/problems';
import { OfflineError } from '../api/offlineError';

/** The sentence for whatever was thrown; never the error's own words. */
export const problemMessage = (error: unknown): string => {
  if (error instanceof Problem) {
    return t(`problems.${error.code}`);
  }
  return error instanceof OfflineError ? t('problems.offline') : t('problems.unexpected');
};
