import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';

const SETTLE_MS = 300;

type Drawn = ReturnType<typeof screen.toJSON> | string;

/** A browser shows a string outside `Text`, and a phone does not. */
const strayText = (drawn: Drawn | Drawn[]): string[] =>
  [drawn].flat().flatMap((node) => {
    if (typeof node === 'string') {
      return [node];
    }
    return node?.children && node.type !== 'Text' ? strayText(node.children) : [];
  });

export const pass = async (ms = SETTLE_MS) => {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  expect(strayText(screen.toJSON())).toEqual([]);
};

export const launch = async () => {
  render(<App />);
  await pass();
};

/** Presses the uppermost control of that name. */
export const press = async (name: string | RegExp, role = 'button') => {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1)!);
  await pass();
};

export const type = async (label: string, text: string) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pass();
};
