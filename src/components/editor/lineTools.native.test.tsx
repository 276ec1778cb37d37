import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { Script } from '../../../core/script/script';
import { rowsOf, scriptOf } from '../../../core/script/testing/plays';
import type { ScriptChange } from '../../hooks/useScriptEdits';
import '../../i18n/setup';
import { DragList } from './DragList';
import { LineSheet } from './LineSheet';

jest.mock('../kit/Icon', () => ({ Icon: () => null }));
jest.mock('../../device/ids', () => ({ newId: () => 'new' }));
jest.useFakeTimers();

const SCRIPT = scriptOf('MARA: Stop. Listen.', 'OTTO: Why?');
const PHONE = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, left: 0, right: 0, bottom: 34 } };

const FirstLine = ({ onEdited }: { onEdited: (script: Script) => void }) => {
  const [script, setScript] = useState(SCRIPT);
  const edit = async (change: ScriptChange) => {
    const edited = change(script);
    setScript(edited);
    onEdited(edited);
    return edited;
  };
  return (
    <SafeAreaProvider initialMetrics={PHONE}>
      <LineSheet
        edits={{ script, edit, undo: null, forgetUndo: jest.fn() }}
        line={script.lines[0]}
        onCutFrom={jest.fn()}
        onClose={jest.fn()}
      />
    </SafeAreaProvider>
  );
};

it('reassigns and splits a line on a phone', async () => {
  const onEdited = jest.fn();
  render(<FirstLine onEdited={onEdited} />);
  await userEvent.press(screen.getByRole('radio', { name: 'OTTO' }));
  await userEvent.press(screen.getByRole('button', { name: 'Split' }));
  // Jest's Modal, unlike a phone's, hides a sheet along with the one that it covers.
  await userEvent.press(await screen.findByLabelText('Split before “Listen.”', { includeHiddenElements: true }));
  expect(rowsOf(onEdited.mock.lastCall[0])).toEqual(['OTTO: Stop.', 'OTTO: Listen.', 'OTTO: Why?']);
});

it('draws the reorderable list on a phone, and picks a line in it', async () => {
  const onPick = jest.fn();
  render(<DragList script={SCRIPT} picked={SCRIPT.lines[0]} onPick={onPick} onMove={jest.fn()} />);
  await userEvent.press(screen.getByRole('radio', { name: /Why/ }));
  expect(onPick).toHaveBeenCalledWith(SCRIPT.lines[1].id);
});
