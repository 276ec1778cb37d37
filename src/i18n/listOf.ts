import { t } from 'i18next';
import { isolate } from './isolate';

/** Names in the interface's order, each running in its own direction. */
export const listOf = (names: string[]): string => names.map(isolate).join(t('common.listSeparator'));
