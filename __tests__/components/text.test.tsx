import {render, screen} from '@testing-library/react-native';
import {PhraseRendererContext} from '../../src/components/PhraseRendererContext';
import {Text, type TextProps} from '../../src/components/Text';
import {joinWithWordJoiners} from '../../src/utils/phrases';

const SENTENCE = 'この投稿を削除しますか？';

/** Returns the rendered string, with `+` in place of each word joiner. */
function renderText(content: string, props: TextProps = {}): string {
  render(
    <PhraseRendererContext.Provider value={joinWithWordJoiners}>
      <Text testID="text" {...props}>
        {content}
      </Text>
    </PhraseRendererContext.Provider>,
  );
  return screen.getByTestId('text').props.children.replaceAll('\u2060', '+');
}

it('allows a line break only between Japanese phrases', () => {
  expect(renderText(SENTENCE)).toBe('こ+の投+稿+を削+除+し+ま+す+か？');
});

it('gives screen readers the text without word joiners', () => {
  renderText(SENTENCE);

  expect(screen.getByLabelText(SENTENCE)).toBeOnTheScreen();
});

it.each([{isUserText: true}, {selectable: true}, {numberOfLines: 2}])(
  'leaves the text unchanged with %j',
  props => {
    expect(renderText(SENTENCE, props)).toBe(SENTENCE);
  },
);

it.each([
  ['English text', 'Delete this post?'],
  ['a long paragraph', SENTENCE.repeat(10)],
])('leaves %s unchanged', (_, content) => {
  expect(renderText(content)).toBe(content);
});

it('keeps a number with its unit, and emoji and Latin words intact', () => {
  expect(joinWithWordJoiners(['DeNA戦👨‍👩‍👧30個'])).toBe(
    'DeNA\u2060戦👨‍👩‍👧30\u2060個',
  );
});

it('limits the font scale of a display heading more than that of body text', () => {
  render(
    <>
      <Text variant="display">Change password</Text>
      <Text>Save</Text>
    </>,
  );

  expect(screen.getByText('Change password')).toHaveProp(
    'maxFontSizeMultiplier',
    1.4,
  );
  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 2);
});
