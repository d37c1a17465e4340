import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { MessageList } from '../components/MessageList';

jest.useFakeTimers();

const MESSAGES = [
  { role: 'user', text: 'Is **this** usual?' },
  {
    role: 'assistant',
    text: '**Yes**\n\n- [Cues](/cues) ![Chart](/chart.png)\n\n<img src="/raw.png">\n\n|Age|\n|-|\n|Newborn|',
  },
];

test('an answer renders Markdown without images, links or HTML', async () => {
  render(<MessageList messages={MESSAGES} question={{}} />);

  for (const text of ['Is **this** usual?', 'Yes', '<img src="/raw.png">', 'Newborn']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByText('Cues'));
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});
