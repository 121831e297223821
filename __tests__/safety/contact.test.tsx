import {fireEvent, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {LegalScreen} from '../../src/screens/legal/LegalScreen';
import {mockApi, renderScreen} from '../support';

async function pressContactButton(paragraph: string): Promise<void> {
  mockApi({
    'GET /legal/contact/content': () => ({
      title: 'お問い合わせ',
      sections: [{heading: '連絡先', paragraphs: [paragraph]}],
    }),
  });
  renderScreen(LegalScreen, {me: null, params: {document: 'contact'}});
  fireEvent.press(await screen.findByText('メールで問い合わせる'));
}

it.each([
  'Write to help@tonaseki.example.',
  'メール：help@tonaseki.exampleまで',
])('opens the mail app with the address in %p', async paragraph => {
  Linking.openURL.mockResolvedValueOnce(true);

  await pressContactButton(paragraph);

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'mailto:help@tonaseki.example',
  );
});

it('shows the address when the device has no mail app', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('no activity found'));

  await pressContactButton('help@tonaseki.example');

  expect(
    await screen.findByText(/開けませんでした。help@tonaseki.example/),
  ).toBeOnTheScreen();
});
