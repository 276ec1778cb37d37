import i18next, { t } from 'i18next';
import { ar } from './ar';
import { de } from './de';
import { listOf } from './listOf';

const speak = (language: 'en' | 'de' | 'ar') => i18next.changeLanguage(language);

beforeAll(() => {
  // Hermes has none.
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.requireActual('./setup');
  i18next.addResourceBundle('ar', 'translation', ar);
  i18next.addResourceBundle('de', 'translation', de);
});

test('Arabic has its six plural forms on an engine without plural rules', async () => {
  await speak('ar');
  const scenes = [0, 1, 2, 3, 11, 100].map((count) => t('common.scenes', { count }).replace(/\p{Nd}+/u, '#'));
  expect(scenes).toEqual(['لا مشاهد', 'مشهد واحد', 'مشهدان', '# مشاهد', '# مشهدًا', '# مشهد']);
});

test('numbers and dates follow the language', async () => {
  await speak('de');
  expect(t('common.lines', { count: 1234 })).toBe('1.234 Repliken');
  expect(t('voices.factor', { value: 1 })).toBe('1,0');
  expect(t('common.date', { date: new Date(2027, 2, 31) })).toBe('31.03.2027');
});

test('a name that runs against its sentence is isolated, and any other is left as it is', async () => {
  await speak('ar');
  expect(t('together.waitingFor', { names: 'Dana B.' })).toBe('بانتظار \u2068Dana B.\u2069');
  expect(t('together.waitingFor', { names: 'ليلى' })).toBe('بانتظار ليلى');
  expect(listOf(['Dana B.', 'ليلى'])).toBe('\u2068Dana B.\u2069، ليلى');
  await speak('en');
  expect(t('projects.castMember', { name: 'ليلى', lines: 3 })).toBe('\u2068ليلى\u2069 · 3');
  expect(t('projects.castMember', { name: 'Tom & <Jerry>', lines: 3 })).toBe('Tom & <Jerry> · 3');
});
