import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/translations/create-i18n';

import { Stepper } from '../stepper';

it.each([
  ['', 'Increase', '1'],
  ['', 'Decrease', '0'],
  ['0', 'Decrease', ''],
  ['٣', 'Increase', '4'],
  ['9999', 'Increase', '9999'],
])('from "%s", %s gives "%s"', (text, action, expected) => {
  const onChangeText = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <Stepper label="Live" text={text} onChangeText={onChangeText} />
    </I18nextProvider>,
  );

  fireEvent.press(screen.getByRole('button', { name: `${action}: Live` }));

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
