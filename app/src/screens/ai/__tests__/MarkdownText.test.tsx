import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { MarkdownText } from '../components/MarkdownText';

const ANSWER = `**Yes**

- [Cues](/cues) ![Chart](/chart.png)

<img src="/raw.png">

| Age     |
| ------- |
| Newborn |`;

test('an answer renders Markdown without images, links or HTML', () => {
  render(<MarkdownText text={ANSWER} />);

  for (const text of ['Yes', '<img src="/raw.png">', 'Newborn']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  fireEvent.press(screen.getByText('Cues'));
  expect(Linking.openURL).not.toHaveBeenCalled();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});
