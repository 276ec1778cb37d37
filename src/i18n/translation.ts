import type { en } from './en';

type OptionalForm = 'zero' | 'two' | 'few' | 'many';

type Translated<Words> = { [Key in keyof Words]: Words[Key] extends string ? string : Translated<Words[Key]> } & {
  [Key in keyof Words as Key extends `${infer Stem}_other` ? `${Stem}_${OptionalForm}` : never]?: string;
};

/** Every key of the English words, and whichever further plural forms a language has. */
export type Translation = Translated<typeof en>;
