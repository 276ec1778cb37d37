import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import type { ExtractionResult } from '../../core/extraction/result';
import { scriptFromExtraction } from '../../core/script/fromExtraction';
import { newId } from '../device/ids';
import { createProject } from '../store/projects';

const CAST = ['inspector', 'butler', 'body'] as const;

/** Each line is its key and its speaker; a direction has none. */
const SCENES = [
  {
    title: 'firstScene',
    lines: [
      ['opening'],
      ['nobodyMove', 'inspector'],
      ['veryGood', 'butler'],
      ['draught', 'body'],
      ['youAreDead', 'inspector'],
      ['learnedThem', 'body'],
    ],
  },
  {
    title: 'secondScene',
    lines: [
      ['tea'],
      ['oneOfYou', 'inspector'],
      ['alibi', 'butler'],
      ['confess', 'body'],
      ['arrest', 'inspector'],
      ['neverHas', 'butler'],
    ],
  },
] as const;

const samplePlay = (t: TFunction, language: string): ExtractionResult => ({
  language,
  characters: CAST.map((role) => ({ name: t(`sample.${role}`), aliases: [] })),
  scenes: SCENES.map(({ title, lines }) => ({
    title: t(`sample.${title}`),
    lines: lines.map(([key, role]) => ({
      speakers: role ? [t(`sample.${role}`)] : [],
      text: t(`sample.${key}`),
      isDirection: !role,
      doubt: 0,
    })),
  })),
  setAside: [],
});

/** Makes the sample in the interface's language, at no charge, and starts playing it. */
export const useSample = (): (() => Promise<void>) => {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  return async () => {
    const script = scriptFromExtraction(samplePlay(t, i18n.language), newId);
    const projectId = await createProject({
      title: t('sample.title'),
      scriptLanguage: i18n.language,
      sourceType: 'paste',
      script,
    });
    navigation.reset({
      routes: [
        { name: 'Tabs' },
        { name: 'Overview', params: { projectId } },
        { name: 'Rehearsal', params: { projectId } },
      ],
    });
  };
};
