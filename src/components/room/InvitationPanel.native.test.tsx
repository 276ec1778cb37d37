import { render, screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import '../../i18n/setup';
import { InvitationPanel } from './InvitationPanel';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('../kit/Icon', () => ({ Icon: () => null }));
jest.useFakeTimers();

const LINK = 'https://drama.example/join/ABC234';

it('draws the QR code and copies the link on a phone', async () => {
  render(<InvitationPanel code="ABC234" link={LINK} />);
  expect(screen.getByLabelText('QR code of the invitation link')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Copy link' }));
  expect(setStringAsync).toHaveBeenCalledWith(LINK);
});
