import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Gallery } from '../../../dev/gallery/Gallery';

// styled-components only warns about a declaration that React Native cannot parse.
test.each([
  ['Tokens', 'Tones'],
  ['Controls', 'Buttons'],
  ['Forms', 'Class name'],
  ['Content', 'Cards'],
  ['Feedback', 'No classes yet'],
  ['List', '500 students'],
  ['Sections', 'Year 3 Science'],
  ['Aside', '2 of 10 met'],
  ['Matrix', 'Six levels'],
  ['Sorting', 'Plants'],
  ['Grid', 'Task 1'],
])('the %s page renders without warnings', async (page, expectedText) => {
  const warn = jest.spyOn(console, 'warn').mockClear();
  await renderAsync(<Gallery />);
  await fireEventAsync.press(await screen.findByRole('tab', { name: page }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(warn).not.toHaveBeenCalled();
});
