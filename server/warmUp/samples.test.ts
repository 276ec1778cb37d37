import { EventEmitter } from 'node:events';
import { describe, expect, it, vi } from 'vitest';
import { extractScript } from '../../core/extraction/extractScript';
import { readPdf } from '../importing/testing/pdfs';
import { samplePdf } from './samplePdf';
import { samplePages, sampleSource } from './samplePlay';
import { warmUp } from './warmUp';

describe('warming up', () => {
  it('has a play that goes through the whole of extraction', async () => {
    const { characters, scenes } = await extractScript(sampleSource(120), undefined);
    expect(characters.map(({ name }) => name.toUpperCase())).toContain('MARTA');
    expect(scenes).toHaveLength(2);
  });

  it('has a PDF whose every row is read', async () => {
    const { text } = await readPdf(samplePdf(60));
    expect(text.split('\n')).toHaveLength(samplePages(60).flat().length);
  });

  it('stops for the first real task', async () => {
    const inbox = new EventEmitter();
    const round = vi.fn(async () => inbox.emit('message'));
    await warmUp(inbox, 5, round);
    expect(round).toHaveBeenCalledTimes(1);
  });
});
