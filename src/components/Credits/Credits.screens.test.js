import {fireEvent, render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {Credits} from './Credits';

const openCredit = name => {
  render(<Credits />);
  fireEvent.press(screen.getByRole('button', {name}));
};

it('shows the license text of a source', () => {
  openCredit(/^Fluent Emoji/);

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

it('links to a source', () => {
  jest.spyOn(Linking, 'openURL').mockResolvedValue();
  openCredit(/^Lucide/);

  fireEvent.press(screen.getByRole('link'));

  expect(Linking.openURL).toHaveBeenCalledWith('https://lucide.dev/');
});
