import {Fragment, type ReactNode} from 'react';

// A phone breaks inside a phrase that is wider than the line.
const KEEP_ALL_STYLE = {
  wordBreak: 'keep-all',
  overflowWrap: 'anywhere',
} as const;

/** Breaks lines where a phone's word joiners do, without changing the text that tests match. */
export function renderPhrases(phrases: string[]): ReactNode {
  return (
    <span style={KEEP_ALL_STYLE}>
      {phrases.map((phrase, index) => (
        <Fragment key={index}>
          {index > 0 && <wbr />}
          {phrase}
        </Fragment>
      ))}
    </span>
  );
}
